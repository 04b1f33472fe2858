import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { selectWallById, selectWalls } from '../../api/store/walls';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Footer } from '../common/Footer';
import { Header } from '../common/Header';
import { layoutStyles } from '../common/layoutStyles';
import { Screen } from '../common/Screen';
import { renderKeyboardAwareScrollView, ScrollContent, useScrollContentProps } from '../common/ScrollContent';
import { SearchField } from '../common/SearchField';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { PagingFooter } from '../walls/PagingFooter';
import { useWallList } from '../walls/useWallList';
import { SelectableWallCard } from './SelectableWallCard';
import { SingleWallNotice } from './SingleWallNotice';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT, useWallSelection } from './useWallSelection';

/** A longer list gets a search field. */
const VISIBLE_WALL_COUNT = 6;

/** Indexed by the number of chosen walls. */
const BUTTON_LABELS = ['chooseTwo', 'chooseAnother', 'compareTwo', 'compareThree'] as const;

function ExistingWallRow({ wallId, onClear }: { wallId: string; onClear(): void }): ReactElement {
  const { t } = useLocalizer();
  const name = useAppSelector(state => selectWallById(state, wallId).name);
  return (
    <View style={styles.existingRow}>
      <Text variant="label" numberOfLines={1} style={styles.existingName}>
        {t('compare.picker.existing', { name })}
      </Text>
      <Button label={t('compare.picker.clear')} variant="plain" size="small" onPress={onClear} />
    </View>
  );
}

export function ComparePickerScreen({ navigation, route }: ScreenProps<'ComparePicker'>): ReactElement {
  const { t } = useLocalizer();
  const scrollContentProps = useScrollContentProps();
  const loadedCount = useAppSelector(state => selectWalls(state).length);
  const [query, setQuery] = useState('');
  const { walls, pagingStatus, loadNextPage } = useWallList(query);
  const { wallIds, toggleWall, clearSelection } = useWallSelection(route.params.selectedWallIds ?? []);
  const header = <Header title={t('compare.picker.title')} />;

  if (loadedCount < MIN_COMPARED_COUNT && pagingStatus === 'complete') {
    return (
      <Screen header={header}>
        <ScrollContent>
          <SingleWallNotice navigation={navigation} />
        </ScrollContent>
      </Screen>
    );
  }

  const footer = (
    <Footer>
      {wallIds.length > 0 && <ExistingWallRow wallId={wallIds[0]} onClear={clearSelection} />}
      <Button
        label={t(`compare.picker.${BUTTON_LABELS[wallIds.length]}`)}
        isDisabled={wallIds.length < MIN_COMPARED_COUNT}
        onPress={() => navigation.navigate('Compare', { wallIds })}
      />
    </Footer>
  );

  return (
    <Screen header={header} footer={footer}>
      <FlatList
        {...scrollContentProps}
        data={walls}
        renderItem={({ item }) => (
          <SelectableWallCard
            wall={item}
            isSelected={wallIds.includes(item.id)}
            isSelectionFull={wallIds.length === MAX_COMPARED_COUNT}
            onToggle={toggleWall}
          />
        )}
        initialNumToRender={VISIBLE_WALL_COUNT}
        maxToRenderPerBatch={3}
        windowSize={7}
        renderScrollComponent={renderKeyboardAwareScrollView}
        onEndReached={pagingStatus === 'incomplete' ? loadNextPage : undefined}
        ListHeaderComponent={
          <View style={styles.intro}>
            <Text color="secondaryText">{t('compare.picker.intro')}</Text>
            {loadedCount > VISIBLE_WALL_COUNT && (
              <SearchField label={t('walls.search')} query={query} onChange={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={
          pagingStatus === 'complete' ? (
            <EmptyState
              icon={SearchX}
              title={t('walls.noMatch.title')}
              message={t('walls.noMatch.message', { query: query.trim() })}
            />
          ) : null
        }
        ListFooterComponent={
          <PagingFooter status={pagingStatus} isSearching={query !== ''} onRetry={loadNextPage} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md, paddingBottom: spacing.md },
  existingRow: {
    ...layoutStyles.wrappingRow,
    justifyContent: 'space-between',
    rowGap: 0,
    marginTop: -spacing.xs,
  },
  existingName: { maxWidth: '100%' },
});
