import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LegendEntry } from '../../api/drawing/legend';
import { Text } from '../common/Text';
import { spacing } from '../theme';
import { DrawingView } from './DrawingView';

export function Legend({ entries }: { entries: LegendEntry[] }): ReactElement {
  return (
    <View style={styles.legend} aria-hidden>
      {entries.map(({ label, symbol }) => (
        <View key={label} style={styles.entry}>
          <DrawingView drawing={symbol} />
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
