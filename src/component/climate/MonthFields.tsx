import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MONTH_COUNT } from '../../api/calculation/calendar';
import { Card } from '../common/Card';
import { FormField, FormFieldError } from '../common/FormField';
import { layoutStyles } from '../common/layoutStyles';
import { Text } from '../common/Text';
import { useLocalizer } from '../common/useLocalizer';
import { spacing } from '../theme';

/** Both widths apply at the normal text size. */
const TABLE_MIN_WIDTH = 300;
const MONTH_COLUMN_WIDTH = 40;

const COLUMNS = [
  { property: 'tempC', quantity: 'temperature', labelKey: 'temperature' },
  { property: 'rh', quantity: 'percentage', labelKey: 'humidity' },
] as const;

/**
 * The 24 fields of the own-climate form: a table or, where large text leaves no room for one, a list. Both
 * layouts share one tree, because a field that remounts on rotation loses its value.
 */
export function MonthFields(): ReactElement {
  const { t, formatMonth } = useLocalizer();
  const { width, fontScale } = useWindowDimensions();
  const isTable = width / fontScale >= TABLE_MIN_WIDTH;
  const monthColumnStyle = { width: MONTH_COLUMN_WIDTH * fontScale };

  function renderMonth(monthIndex: number): ReactElement {
    const fields = COLUMNS.map(({ property, quantity, labelKey }) => ({
      name: `months[${monthIndex}].${property}`,
      quantity,
      label: t(`climate.own.${labelKey}Field`, { month: formatMonth(monthIndex + 1) }),
    }));
    return (
      <View key={monthIndex} style={styles.month}>
        <View style={isTable ? styles.row : styles.stack}>
          {isTable && (
            <Text aria-hidden variant="label" style={monthColumnStyle}>
              {formatMonth(monthIndex + 1, 'abbreviated')}
            </Text>
          )}
          {fields.map(field => (
            <FormField
              key={field.name}
              {...field}
              isLabelHidden={isTable}
              isMessageHidden={isTable}
              style={isTable && layoutStyles.fill}
            />
          ))}
        </View>
        {isTable && fields.map(({ name }) => <FormFieldError key={name} name={name} />)}
      </View>
    );
  }

  return (
    <Card style={styles.stack}>
      {isTable && (
        <View aria-hidden style={styles.row}>
          <View style={monthColumnStyle} />
          {COLUMNS.map(({ labelKey }) => (
            <Text key={labelKey} variant="caption" color="secondaryText" style={layoutStyles.fill}>
              {t(`climate.own.${labelKey}`)}
            </Text>
          ))}
        </View>
      )}
      {Array.from({ length: MONTH_COUNT }, (_, monthIndex) => renderMonth(monthIndex))}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  month: { gap: spacing.xs },
});
