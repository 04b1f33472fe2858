import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocationProblem } from '../../api/climate/resolveLocation';
import { editWall, selectEditedWall } from '../../api/store/editor';
import type { WallLocation } from '../../api/wall/types';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { layoutStyles } from '../common/layoutStyles';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { useLocalizer } from '../common/useLocalizer';
import { useShowDialog } from '../common/useShowDialog';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { VerdictFooter } from '../common/VerdictFooter';
import { spacing } from '../theme';
import { CityTab } from './CityTab';
import { CoordinatesTab } from './CoordinatesTab';
import { LocationTab } from './LocationTab';

const TABS = ['location', 'coordinates', 'city'] as const;

type Tab = (typeof TABS)[number];

export function ClimateScreen({ navigation }: ScreenProps<'Climate'>): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const { location, climateOverride } = useAppSelector(selectEditedWall);
  const [tab, setTab] = useState<Tab>(location.source === 'city' ? 'city' : 'coordinates');
  const [problem, setProblem] = useState<LocationProblem | null>(null);

  function selectTab(selectedTab: Tab): void {
    setTab(selectedTab);
    setProblem(null);
  }

  function applyLocation(newLocation: WallLocation): void {
    setProblem(null);
    dispatch(editWall({ location: newLocation }));
    if (climateOverride) {
      showDialog({
        title: t('climate.keepOwn.title'),
        message: t('climate.keepOwn.message'),
        actions: [
          {
            label: t('climate.keepOwn.replace'),
            onPress: () => dispatch(editWall({ climateOverride: undefined })),
          },
        ],
        dismissLabel: t('climate.keepOwn.keep'),
      });
    }
  }

  function showProblem(newProblem: LocationProblem): void {
    setTab('coordinates');
    setProblem(newProblem);
  }

  // On the Coordinates tab, Done would read as confirming what was typed.
  const doneButton = tab !== 'coordinates' && (
    <Button
      label={t('common.done')}
      variant="plain"
      size="small"
      style={styles.done}
      onPress={navigation.goBack}
    />
  );

  return (
    <Screen header={<Header title={t('climate.title')} actions={doneButton} />} footer={<VerdictFooter />}>
      <View style={[layoutStyles.column, styles.tabs]}>
        <SegmentedControl
          role="tablist"
          label={t('climate.tabs')}
          options={TABS.map(value => ({ value, label: t(`climate.tab.${value}`) }))}
          value={tab}
          onChange={selectTab}
        />
      </View>
      {tab === 'location' && <LocationTab onLocation={applyLocation} onProblem={showProblem} />}
      <CoordinatesTab
        isSelected={tab === 'coordinates'}
        location={location}
        problem={problem}
        onLocation={applyLocation}
        onProblem={showProblem}
        onInvalidSubmit={() => setProblem(null)}
      />
      {tab === 'city' && (
        <CityTab
          selectedCityId={location.isConfirmed ? location.cityId : undefined}
          onLocation={applyLocation}
          onEnterCoordinates={() => selectTab('coordinates')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ done: { marginRight: spacing.xs }, tabs: { paddingBottom: spacing.sm } });
