import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that receives `onLayout`; null until it has been laid out. */
export function useMeasuredWidth(): { width: number | null; onLayout(event: LayoutChangeEvent): void } {
  const [width, setWidth] = useState<number | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that another one covers reports a width of 0 in the browser.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }, []);
  return { width, onLayout };
}
