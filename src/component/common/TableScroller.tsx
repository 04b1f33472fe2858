import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';

type Props = {
  /** The narrowest width of the table at the normal text size. */
  minWidth: number;
  children: ReactNode;
};

/** Fits a table to the available width, and scrolls it sideways when large text needs more. */
export function TableScroller({ minWidth, children }: Props): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <ScrollView
      horizontal
      bounces={false}
      persistentScrollbar
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ flexDirection: 'column', flexGrow: 1, width: minWidth * fontScale }}
    >
      {children}
    </ScrollView>
  );
}
