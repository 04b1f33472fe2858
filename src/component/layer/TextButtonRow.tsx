import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { radius, spacing } from '../theme';

type Props = { label: string; color: 'accent' | 'risk'; onPress(): void };

/** An action in a `RowGroup`, as coloured text. */
export function TextButtonRow({ label, color, onPress }: Props): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <Text variant="heading" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
});
