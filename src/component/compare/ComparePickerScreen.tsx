import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectLoadedWallCount, selectWallById } from '../../api/store/walls';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Header } from '../common/Header';
import { layoutStyles } from '../common/layoutStyles';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';
import { spacing } from '../theme';
import { WallList } from '../walls/WallList';
import { SelectableWallCard } from './SelectableWallCard';
import { SingleWallNotice } from './SingleWallNotice';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT, useWallSelection } from './useWallSelection';

/** Indexed by the number of chosen walls. */
const BUTTON_LABELS = ['chooseTwo', 'chooseAnother', 'compareTwo', 'compareThree'] as const;

function ExistingWallRow({ wallId, onClear }: { wallId: string; onClear(): void }): ReactElement {
  const { t } = useLocalizer();
  const name = useAppSelector(state => selectWallById(state, wallId).name);
  return (
    <View style={styles.existingRow}>
      <Text variant="label" numberOfLines={2} style={layoutStyles.fill}>
        {t('compare.picker.existing', { name })}
      </Text>
      <Button label={t('compare.picker.clear')} variant="plain" size="small" onPress={onClear} />
    </View>
  );
}

export function ComparePickerScreen({ navigation, route }: ScreenProps<'ComparePicker'>): ReactElement {
  const { t } = useLocalizer();
  const hasTooFewWalls = useAppSelector(
    state => selectLoadedWallCount(state) < MIN_COMPARED_COUNT && state.walls.nextCursor === null,
  );
  const [query, setQuery] = useState('');
  const { wallIds, toggleWall, clearSelection } = useWallSelection(route.params.selectedWallIds ?? []);
  const header = <Header title={t('compare.picker.title')} />;

  if (hasTooFewWalls) {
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
      <WallList
        query={query}
        onChangeQuery={setQuery}
        renderWall={({ item }) => (
          <SelectableWallCard
            wall={item}
            isSelected={wallIds.includes(item.id)}
            isSelectionFull={wallIds.length === MAX_COMPARED_COUNT}
            onToggle={toggleWall}
          />
        )}
        header={
          // With the keyboard open, a small phone has no room for both the introduction and a match.
          query === '' ? (
            <Text color="secondaryText" style={styles.intro}>
              {t('compare.picker.intro')}
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: spacing.md },
  existingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginRight: -spacing.sm,
    marginBottom: spacing.xs,
  },
});
