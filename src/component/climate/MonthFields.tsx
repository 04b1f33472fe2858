import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MONTH_COUNT } from '../../api/calculation/calendar';
import { Card } from '../common/Card';
import { FormField } from '../common/FormField';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { spacing } from '../theme';

/** The 24 fields of the own-climate form. */
export function MonthFields(): ReactElement {
  const { t, formatMonth } = useLocalizer();

  function renderMonth(monthIndex: number): ReactElement {
    const month = formatMonth(monthIndex + 1);
    return (
      <View key={monthIndex} style={styles.row}>
        <Text aria-hidden variant="label" style={styles.month}>
          {formatMonth(monthIndex + 1, 'abbreviated')}
        </Text>
        <FormField
          name={`months[${monthIndex}].tempC`}
          quantity="temperature"
          label={t('climate.own.temperatureField', { month })}
          isLabelHidden
          style={styles.field}
        />
        <FormField
          name={`months[${monthIndex}].rh`}
          quantity="percentage"
          label={t('climate.own.humidityField', { month })}
          isLabelHidden
          style={styles.field}
        />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={layoutStyles.fill} />
        <Text variant="caption" color="secondaryText" style={styles.field}>
          {t('climate.own.temperature')}
        </Text>
        <Text variant="caption" color="secondaryText" style={styles.field}>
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
  month: { flex: 1, marginTop: 14 },
  field: { flex: 2 },
});
