import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { layoutStyles } from './layoutStyles';
import { useIsNarrowLayout } from './useIsNarrowLayout';

/** Fields of equal width side by side, or stacked in the narrow layout. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View style={[styles.fields, !isNarrowLayout && styles.row]}>
      {Children.map(children, field => (
        <View style={!isNarrowLayout && layoutStyles.fill}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md }, row: { flexDirection: 'row' } });
