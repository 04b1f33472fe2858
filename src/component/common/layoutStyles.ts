import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The centred column of readable width, with the gutter. */
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: spacing.lg },
  /** Items side by side that move to the next line when large text leaves no room. */
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
