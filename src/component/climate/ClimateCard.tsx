import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CLIMATE_PERIOD } from '../../api/climate';
import { SEPARATOR } from '../../api/report/formatFigures';
import { editWall, selectEditedWall } from '../../api/store/editor';
import { formatCoordinates, getLocationLabel, getWallClimate } from '../../api/wall/location';
import { Card, Divider } from '../common/Card';
import { ActionRow } from '../common/Row';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppDispatch, useAppSelector } from '../common/useStore';
import { useUndoToast } from '../editor/useUndoToast';
import { MonthGrid } from './MonthGrid';

/** The location and the monthly climate that the open wall uses. */
export function ClimateCard(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const wall = useAppSelector(selectEditedWall);
  const { location, climateOverride } = wall;
  const label = getLocationLabel(location, localizer);
  const unit = localizer.getUnit('temperature');
  const source = climateOverride
    ? t('climate.card.own', { unit })
    : t('climate.card.bundled', { unit, period: CLIMATE_PERIOD });
  const details = [
    location.isConfirmed ? '' : t('climate.card.assumed'),
    formatCoordinates(location, localizer),
    localizer.formatQuantity('elevation', location.elevationM),
  ].filter(detail => detail !== '' && detail !== label);

  function resetClimate(): void {
    dispatch(editWall({ climateOverride: undefined }));
    showUndoToast(t('climate.card.wasReset'));
  }

  return (
    <Card style={styles.card}>
      <View accessible role="status">
        <Text role="heading" variant="title">
          {label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {details.join(SEPARATOR)}
        </Text>
      </View>
      <MonthGrid monthly={getWallClimate(wall)} />
      <Text variant="caption" color="secondaryText">
        {`${source}. ${t('climate.card.coldestMonth')}`}
      </Text>
      <View>
        <Divider />
        <ActionRow
          icon={PencilLine}
          title={t(climateOverride ? 'climate.card.editOwn' : 'climate.card.enterOwn')}
          onPress={() => navigation.navigate('OwnClimate')}
        />
        {climateOverride && (
          <>
            <Divider />
            <ActionRow
              icon={RotateCcw}
              title={t('climate.card.reset')}
              hasChevron={false}
              onPress={resetClimate}
            />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
