import { createLine } from '../geometry';
import { estimateTextWidth } from '../textMetrics';
import type { Bounds, ChartOptions, Shape, TextShape } from '../types';

const LABEL_GAP = 4;
const SAMPLE_WIDTH = 16;

function drawDashedLine(left: number, right: number, y: number, stroke: string): Shape {
  return { type: 'path', polylines: [createLine(left, y, right, y)], stroke, strokeWidth: 1.3, dash: [3, 4] };
}

/** The limit as a line at `y`, with its key above the plot. A limit beyond the axis has only the label. */
export function drawLimit(limitGm2: number, y: number, plot: Bounds, options: ChartOptions): Shape[] {
  const {
    fontSize,
    localizer,
    theme: { colors },
  } = options;
  const right = plot.x + plot.width - 1;
  const isOffScale = y < plot.y;
  const text = localizer.t(isOffScale ? 'drawing.limitOffScale' : 'drawing.limit', {
    amount: localizer.formatValue('water', limitGm2),
  });
  const label: TextShape = {
    type: 'text',
    text,
    x: right,
    y: fontSize,
    fontSize,
    fill: colors.risk,
    anchor: 'end',
    isStrong: true,
  };
  if (isOffScale) {
    return [{ ...label, fill: colors.secondaryText }];
  }
  const sampleRight = right - estimateTextWidth(text, fontSize) - LABEL_GAP;
  return [
    drawDashedLine(plot.x, right, y, colors.risk),
    drawDashedLine(sampleRight - SAMPLE_WIDTH, sampleRight, fontSize * 0.64, colors.risk),
    label,
  ];
}
