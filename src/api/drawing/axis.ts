import { createIndices, createLine } from './geometry';
import { estimateTextWidth, getCentredBaseline } from './textMetrics';
import type { Bounds, ChartOptions, Shape } from './types';

/** `value` is in SI units, and `label` in the user's. */
export type Tick = { value: number; label: string };

const LABEL_GAP = 6;

/** The smallest of 1, 2 or 5 times a power of ten that divides `span` into at most `maxStepCount` steps. */
export function getTickStep(span: number, maxStepCount: number): number {
  const minStep = span / maxStepCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
}

/** The multiples of `step` from `min` to `max`. */
export function getTickValues(min: number, max: number, step: number): number[] {
  const firstMultiple = Math.ceil(min / step);
  const count = Math.floor(max / step) - firstMultiple + 1;
  return createIndices(count).map(index => (firstMultiple + index) * step);
}

/** The width that the labels take to the left of the plot. */
export function getAxisWidth(ticks: Tick[], fontSize: number): number {
  return Math.ceil(Math.max(...ticks.map(tick => estimateTextWidth(tick.label, fontSize)))) + LABEL_GAP;
}

/** A label and a horizontal grid line for each tick. */
export function drawAxis(
  ticks: Tick[],
  getY: (value: number) => number,
  plot: Bounds,
  { fontSize, theme: { colors } }: ChartOptions,
): Shape[] {
  const gridLines = ticks.map(({ value }) =>
    createLine(plot.x, getY(value), plot.x + plot.width, getY(value)),
  );
  return [
    { type: 'path', polylines: gridLines, stroke: colors.text, strokeWidth: 1, opacity: 0.14 },
    ...ticks.map(
      ({ value, label }): Shape => ({
        type: 'text',
        text: label,
        x: plot.x - LABEL_GAP,
        y: getCentredBaseline(getY(value), fontSize),
        fontSize,
        fill: colors.secondaryText,
        anchor: 'end',
      }),
    ),
  ];
}
