import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** Icon buttons at the end of a text field, flush with its border. */
export function FieldButtons({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.buttons}>{children}</View>;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginLeft: -spacing.sm, marginRight: -spacing.md },
});
