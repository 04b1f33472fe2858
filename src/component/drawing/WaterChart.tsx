import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Result } from '../../api/calculation/types';
import { getWaterLegend } from '../../api/drawing/legend';
import {
  describeWaterMonth,
  describeWaterYear,
  getMoistureYear,
  isDryAllYear,
} from '../../api/drawing/water/moistureYear';
import { drawWaterChart } from '../../api/drawing/water/waterChart';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useLocalizer } from '../common/useLocalizer';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../theme';
import { DrawingView } from './DrawingView';
import { Legend } from './Legend';
import { useChartOptions } from './useChartOptions';

type Props = {
  result: Result;
  /** 1 to 12. */
  selectedMonth: number;
  onSelectMonth(month: number): void;
};

/** The stored water month by month, with its unit and legend. Each month is a button. */
export const WaterChart = memo(function WaterChartView({
  result,
  selectedMonth,
  onSelectMonth,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { colors } = useTheme();
  const { options, onLayout } = useChartOptions();
  const drawing = useMemo(
    () => options && drawWaterChart(result, selectedMonth, options),
    [result, selectedMonth, options],
  );
  const summary = describeWaterYear(result, localizer);
  const isDry = isDryAllYear(result);

  return (
    <View style={styles.container}>
      {isDry && (
        <Text variant="label" color={result.hasSummerMould ? 'secondaryText' : 'safe'}>
          {summary}
        </Text>
      )}
      <View style={styles.chart} onLayout={onLayout}>
        <View accessible={!isDry} aria-hidden={isDry} role="img" aria-label={summary}>
          {drawing && <DrawingView drawing={drawing} />}
        </View>
        <View style={[styles.months, { left: drawing?.plot.x ?? 0 }]}>
          {getMoistureYear(result).map(month => (
            <Touchable
              key={month.month}
              label={describeWaterMonth(month, localizer)}
              accessibilityState={{ selected: month.month === selectedMonth }}
              aria-current={month.month === selectedMonth}
              style={styles.month}
              onPress={() => onSelectMonth(month.month)}
            />
          ))}
        </View>
      </View>
      {!isDry && (
        <View style={styles.footer}>
          <Legend entries={getWaterLegend(localizer, colors)} />
          <Text variant="captionStrong" color="accent" isTabular>
            {localizer.t('drawing.month.amount', {
              month: localizer.formatMonth(selectedMonth, 'abbreviated'),
              amount: localizer.formatQuantity('water', result.months[selectedMonth - 1].accumGm2),
            })}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  chart: { minHeight: MIN_TOUCH_SIZE },
  months: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  month: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
});
