import { useDeferredValue, useMemo } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { clampValue } from '../../api/calculation/numbers';
import type { ChartOptions } from '../../api/drawing/types';
import { useLocalizer } from '../common/useLocalizer';
import { useTheme } from '../theme';
import { useMeasuredWidth } from './useMeasuredWidth';

const BASE_FONT_SIZE = 12;
/** Larger labels would crowd out the plot. The same figures are given in text that scales fully. */
const MAX_LABEL_SCALE = 1.25;

/** The options of a chart as wide as the view that receives `onLayout`; null until it has been laid out. */
export function useChartOptions(): {
  options: ChartOptions | null;
  onLayout(event: LayoutChangeEvent): void;
} {
  const theme = useTheme();
  const localizer = useLocalizer();
  const { width: measuredWidth, onLayout } = useMeasuredWidth();
  // A chart is slow to draw, so input can interrupt that render.
  const width = useDeferredValue(measuredWidth);
  const fontSize = BASE_FONT_SIZE * clampValue(useWindowDimensions().fontScale, 1, MAX_LABEL_SCALE);
  const options = useMemo(
    () => (width === null ? null : { width, fontSize, theme, localizer }),
    [width, fontSize, theme, localizer],
  );
  return { options, onLayout };
}
