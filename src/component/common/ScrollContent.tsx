import { type ReactElement, type Ref, useState } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../theme';
import { layoutStyles } from './layoutStyles';

/** Leaves room for a field's error message above the keyboard. */
const KEYBOARD_OFFSET = 72;

/**
 * The scroll view props of a readable column that ends clear of the home indicator, and that a line separates
 * from the header while it is scrolled. Lists spread them.
 */
export function useScrollContentProps(): ScrollViewProps {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    style: [styles.scrollView, { borderTopColor: isScrolled ? colors.border : 'transparent' }],
    keyboardShouldPersistTaps: 'handled',
    // Android's bottom sheet passes a drag to a nested scroll view only.
    nestedScrollEnabled: true,
    contentContainerStyle: [
      layoutStyles.column,
      styles.content,
      { paddingBottom: insets.bottom + spacing.xl },
    ],
  };
}

/** The `renderScrollComponent` of a list with a search field, whose last results the keyboard would cover. */
export function renderKeyboardAwareScrollView(
  scrollViewProps: ScrollViewProps,
): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollViewProps} />;
}

type Props = KeyboardAwareScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> };

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function ScrollContent({ contentContainerStyle, ...scrollViewProps }: Props): ReactElement {
  const contentProps = useScrollContentProps();
  return (
    <KeyboardAwareScrollView
      {...contentProps}
      bottomOffset={KEYBOARD_OFFSET}
      contentContainerStyle={[contentProps.contentContainerStyle, styles.cards, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1, borderTopWidth: 1 },
  content: { flexGrow: 1, paddingTop: spacing.xs },
  cards: { gap: spacing.md },
});
