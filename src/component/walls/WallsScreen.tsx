import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { selectWalls } from '../../api/store/walls';
import type { Wall } from '../../api/wall/types';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Footer } from '../common/Footer';
import { layoutStyles } from '../common/layoutStyles';
import { Screen } from '../common/Screen';
import { renderKeyboardAwareScrollView, useScrollContentProps } from '../common/ScrollContent';
import { SearchField } from '../common/SearchField';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { spacing, useTheme } from '../theme';
import { NoWalls } from './NoWalls';
import { PagingFooter } from './PagingFooter';
import { UnreadableDataNotice } from './UnreadableDataNotice';
import { useWallList } from './useWallList';
import { WallCard } from './WallCard';
import { WallsHeader } from './WallsHeader';

/** A phone shows about this many cards. A longer list gets a search field. */
const VISIBLE_WALL_COUNT = 7;

function renderWall({ item }: ListRenderItemInfo<Wall>): ReactElement {
  return <WallCard wall={item} />;
}

export function WallsScreen({ navigation }: ScreenProps<'Walls'>): ReactElement {
  const { colors } = useTheme();
  const { t } = useLocalizer();
  const scrollContentProps = useScrollContentProps();
  const loadedCount = useAppSelector(state => selectWalls(state).length);
  const [query, setQuery] = useState('');
  const { walls, isStale, pagingStatus, loadNextPage } = useWallList(query);

  const emptyState =
    loadedCount === 0 ? (
      <NoWalls />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('walls.noMatch.title')}
        message={t('walls.noMatch.message', { query: query.trim() })}
      />
    );

  function openTemplates(): void {
    // A query would hide the new wall on the way back.
    setQuery('');
    navigation.navigate('Templates');
  }

  return (
    <Screen
      header={<WallsHeader canCompare={loadedCount >= 2} />}
      footer={
        <Footer variant="plain">
          <Button label={t('walls.newWall')} icon={Plus} onPress={openTemplates} />
        </Footer>
      }
    >
      {(loadedCount > VISIBLE_WALL_COUNT || query !== '') && (
        <View style={[layoutStyles.column, styles.search]}>
          <SearchField label={t('walls.search')} query={query} onChange={setQuery} />
        </View>
      )}
      <View aria-busy={isStale} style={[layoutStyles.fill, isStale && styles.stale]}>
        <FlatList
          {...scrollContentProps}
          data={walls}
          renderItem={renderWall}
          initialNumToRender={VISIBLE_WALL_COUNT}
          maxToRenderPerBatch={3}
          windowSize={7}
          renderScrollComponent={renderKeyboardAwareScrollView}
          onEndReached={pagingStatus === 'incomplete' ? loadNextPage : undefined}
          ListHeaderComponent={UnreadableDataNotice}
          ListEmptyComponent={pagingStatus === 'complete' ? emptyState : null}
          ListFooterComponent={
            <PagingFooter status={pagingStatus} isSearching={query !== ''} onRetry={loadNextPage} />
          }
        />
      </View>
      {isStale && <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
  stale: { opacity: 0.4 },
  spinner: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
