import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type ClimateMonth, getColdestMonth } from '../../api/calculation';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { radius, spacing, useTheme } from '../theme';

/** The window width, at the normal text size, that six months in a row need. */
const SIX_COLUMN_MIN_WIDTH = 350;

/** Twelve monthly means, with the coldest month marked. */
export function MonthGrid({ monthly }: { monthly: ClimateMonth[] }): ReactElement {
  const { colors } = useTheme();
  const { formatMonth, formatQuantity, formatValue } = useLocalizer();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= SIX_COLUMN_MIN_WIDTH ? 6 : 3;
  const coldestMonth = getColdestMonth(monthly);

  function describeMonth({ month, tempC, rh }: ClimateMonth): string {
    const temperature = formatQuantity('temperature', tempC, 1);
    return `${formatMonth(month)}: ${temperature}, ${formatQuantity('percentage', rh)}`;
  }

  return (
    <View style={styles.grid}>
      {monthly.map(({ month, tempC, rh }) => (
        <View
          key={month}
          accessible
          role="group"
          aria-label={describeMonth({ month, tempC, rh })}
          style={[
            styles.cell,
            { minWidth: `${Math.floor(100 / columnCount)}%` },
            month === coldestMonth && { backgroundColor: colors.accentTint },
          ]}
        >
          <Text variant="caption" color="secondaryText">
            {formatMonth(month, 'abbreviated')}
          </Text>
          <Text variant="heading">{`${formatValue('temperature', tempC, 1)}°`}</Text>
          <Text variant="caption" color="secondaryText">
            {formatQuantity('percentage', rh)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  cell: { alignItems: 'center', paddingVertical: 6, borderRadius: radius.small },
});
