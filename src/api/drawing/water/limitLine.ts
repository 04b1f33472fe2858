import { createLine, doBoundsOverlap, expandBounds } from '../geometry';
import { estimateTextWidth } from '../textMetrics';
import type { Bounds, ChartOptions, Shape, TextShape } from '../types';

const LABEL_GAP = 4;
const SAMPLE_WIDTH = 16;

function drawDashedLine(left: number, right: number, y: number, stroke: string): Shape {
  return { type: 'path', polylines: [createLine(left, y, right, y)], stroke, strokeWidth: 1.3, dash: [3, 4] };
}

/**
 * The limit as a line at `y`, labelled at whichever end is clear of `bars`, or else above the plot.
 * A limit beyond the axis has only the label.
 */
export function drawLimit(
  limitGm2: number,
  y: number,
  plot: Bounds,
  bars: Bounds[],
  options: ChartOptions,
): Shape[] {
  const { fontSize, localizer, theme } = options;
  const right = plot.x + plot.width - 1;
  const text = localizer.t('drawing.limit', { amount: localizer.formatValue('water', limitGm2) });
  const headerLabel: TextShape = {
    type: 'text',
    text,
    x: right,
    y: fontSize,
    fontSize,
    fill: theme.colors.risk,
    anchor: 'end',
    isStrong: true,
  };
  if (y < plot.y) {
    return [{ ...headerLabel, text: `${text} ↑`, fill: theme.colors.secondaryText }];
  }

  const line = drawDashedLine(plot.x, right, y, theme.colors.risk);
  const width = estimateTextWidth(text, fontSize);
  const baseline = y - LABEL_GAP;
  const isClear = (x: number): boolean =>
    bars.every(
      bar => !doBoundsOverlap(expandBounds(bar, 1), { x, y: baseline - fontSize, width, height: fontSize }),
    );
  if (isClear(right - width)) {
    return [line, { ...headerLabel, y: baseline }];
  }
  if (isClear(plot.x)) {
    return [line, { ...headerLabel, x: plot.x, y: baseline, anchor: 'start' }];
  }
  const sampleRight = right - width - LABEL_GAP;
  return [
    line,
    drawDashedLine(sampleRight - SAMPLE_WIDTH, sampleRight, fontSize * 0.64, theme.colors.risk),
    headerLabel,
  ];
}
