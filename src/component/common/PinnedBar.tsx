import { createContext, type ReactElement, useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { MAX_FONT_SCALE, MAX_PINNED_FONT_SCALE } from '../theme';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}

/** A view that does not scroll. Its text grows to `MAX_PINNED_FONT_SCALE` only, to leave room for the content. */
export function PinnedBar(viewProps: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
