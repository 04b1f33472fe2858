import type { ReactElement, Ref } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import { ScrollFrame } from './ScrollFrame';

/** Leaves room for a field's error message above the keyboard. */
const KEYBOARD_OFFSET = 72;

/** The `renderScrollComponent` of a list with a search field, whose last results the keyboard would cover. */
export function renderKeyboardAwareScrollView(
  scrollViewProps: ScrollViewProps,
): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollViewProps} />;
}

type Props = KeyboardAwareScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> };

/** A scrolling column of cards that keeps the focused field above the keyboard. */
export function ScrollContent({ contentContainerStyle, ...ownProps }: Props): ReactElement {
  return (
    <ScrollFrame>
      {scrollProps => (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={KEYBOARD_OFFSET}
          contentContainerStyle={[scrollProps.contentContainerStyle, styles.cards, contentContainerStyle]}
          {...ownProps}
        />
      )}
    </ScrollFrame>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
