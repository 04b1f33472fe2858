import { type ReactElement, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../theme';
import { layoutStyles } from './layoutStyles';

type Props = {
  /** Renders the scroll view or list, which spreads `scrollProps`. */
  children(scrollProps: ScrollViewProps): ReactElement;
};

/**
 * Makes a scroll view a readable column that ends clear of the home indicator, with a line above it while it is
 * scrolled. iOS would draw the scroll view's own border behind its content.
 */
export function ScrollFrame({ children: renderScrollView }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={[styles.frame, { borderTopColor: isScrolled ? colors.border : 'transparent' }]}>
      {renderScrollView({
        onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
        keyboardShouldPersistTaps: 'handled',
        // Android's bottom sheet passes a drag to a nested scroll view only.
        nestedScrollEnabled: true,
        style: layoutStyles.fill,
        contentContainerStyle: [
          layoutStyles.column,
          styles.content,
          { paddingBottom: insets.bottom + spacing.xl },
        ],
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderTopWidth: 1 },
  content: { flexGrow: 1, paddingTop: spacing.xs },
});
