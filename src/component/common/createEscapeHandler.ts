import type { TextInputProps } from 'react-native';

/** An `onKeyPress` handler that calls `onEscape`, and keeps that Escape from closing the sheet or screen. */
export function createEscapeHandler(onEscape: () => void): TextInputProps['onKeyPress'] {
  return event => {
    if (event.nativeEvent.key === 'Escape') {
      event.preventDefault();
      onEscape();
    }
  };
}
