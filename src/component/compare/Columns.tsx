import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../common/layoutStyles';

/** One cell of equal width for each wall. */
export function Columns({ cells }: { cells: ReactNode[] }): ReactElement {
  return (
    <View style={styles.columns}>
      {cells.map((cell, index) => (
        <View key={index} style={layoutStyles.fill}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: 6 } });
