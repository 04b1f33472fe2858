import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../theme';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualised list. Consecutive segments look like one card with dividers. */
export function CardSegment({ isFirst, isLast, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
