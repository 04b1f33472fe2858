import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getColdestMonth, getIndoorClimate, getKeyMonth } from '../../api/calculation';
import { SEPARATOR } from '../../api/report/formatFigures';
import { selectAssessment, selectEditedWall } from '../../api/store/editor';
import { getWallClimate } from '../../api/wall/location';
import { resolveRoom } from '../../api/wall/roomTypes';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { useAppSelector } from '../common/useStore';

/** The air on one side of the open wall in the month that shows its finding. */
export function AirConditions({ side }: { side: 'inside' | 'outside' }): ReactElement {
  const { t, formatMonth, formatQuantity } = useLocalizer();
  const climate = useAppSelector(state => getWallClimate(selectEditedWall(state)));
  const room = useAppSelector(state => selectEditedWall(state).room);
  const month = useAppSelector(state => {
    const result = selectAssessment(state)?.result;
    return result ? getKeyMonth(result) : getColdestMonth(climate);
  });

  const isInside = side === 'inside';
  const outdoorAir = climate[month - 1];
  const { tempC, rh } = isInside ? getIndoorClimate(resolveRoom(room), outdoorAir) : outdoorAir;
  const figures = [formatQuantity('temperature', tempC), formatQuantity('percentage', rh)];

  return (
    <View accessible style={[layoutStyles.wrappingRow, styles.row]}>
      <Text variant="overline" color={isInside ? 'temperature' : 'water'}>
        {t(`editor.${side}`)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {(isInside ? figures : [formatMonth(outdoorAir.month), ...figures]).join(SEPARATOR)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between', rowGap: 0 } });
