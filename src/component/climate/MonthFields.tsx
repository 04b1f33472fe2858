import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MONTH_COUNT } from '../../api/calculation/calendar';
import { Card } from '../common/Card';
import { FormField } from '../common/FormField';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useIsNarrowLayout } from '../common/useIsNarrowLayout';
import { useLocalizer } from '../common/useLocalizer';
import { spacing } from '../theme';

/** The 24 fields of the own-climate form. In the narrow layout each month's name stands above its fields. */
export function MonthFields(): ReactElement {
  const { t, formatMonth } = useLocalizer();
  const isNarrowLayout = useIsNarrowLayout();

  function renderMonth(monthIndex: number): ReactElement {
    const month = formatMonth(monthIndex + 1);
    return (
      <View key={monthIndex} style={isNarrowLayout ? styles.stack : styles.row}>
        <Text aria-hidden variant="label" style={!isNarrowLayout && [styles.monthColumn, styles.month]}>
          {isNarrowLayout ? month : formatMonth(monthIndex + 1, 'abbreviated')}
        </Text>
        <View style={[styles.row, !isNarrowLayout && layoutStyles.fill]}>
          <FormField
            name={`months[${monthIndex}].tempC`}
            quantity="temperature"
            label={t('climate.own.temperatureField', { month })}
            isLabelHidden
            style={layoutStyles.fill}
          />
          <FormField
            name={`months[${monthIndex}].rh`}
            quantity="percentage"
            label={t('climate.own.humidityField', { month })}
            isLabelHidden
            style={layoutStyles.fill}
          />
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        {!isNarrowLayout && <View style={styles.monthColumn} />}
        <Text variant="caption" color="secondaryText" style={layoutStyles.fill}>
          {t('climate.own.temperature')}
        </Text>
        <Text variant="caption" color="secondaryText" style={layoutStyles.fill}>
          {t('climate.own.humidity')}
        </Text>
      </View>
      {Array.from({ length: MONTH_COUNT }, (_, monthIndex) => renderMonth(monthIndex))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.xs },
  monthColumn: { width: 44 },
  month: { marginTop: 14 },
});
