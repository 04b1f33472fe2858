import { getSum } from '../../calculation/arrays';
import { clampValue } from '../../calculation/numbers';
import type { LayerSpan } from '../layerSpans';
import { estimateTextWidth } from '../textMetrics';
import type { ChartOptions, Polyline, Shape } from '../types';

const LEADER_HEIGHT = 9;
const NUMBER_GAP = 6.5;

/** The nearest positions from `min` to `max` that are at least `pitch` apart (isotonic regression). */
function spreadPositions(targets: number[], pitch: number, min: number, max: number): number[] {
  const getMean = (pool: number[]): number => getSum(pool) / pool.length;
  const pools: number[][] = [];
  targets.forEach((target, index) => {
    let pool = [target - index * pitch];
    while (pools.length > 0 && getMean(pools[pools.length - 1]) > getMean(pool)) {
      pool = [...pools.splice(-1)[0], ...pool];
    }
    pools.push(pool);
  });
  const maxFirstPosition = max - (targets.length - 1) * pitch;
  return pools
    .flatMap(pool => pool.map(() => clampValue(getMean(pool), min, maxFirstPosition)))
    .map((position, index) => position + index * pitch);
}

/** A number below each layer, with a leader line. Numbers that do not fit in one row alternate between two. */
export function drawLayerNumbers(
  spans: LayerSpan[],
  top: number,
  { width, fontSize, theme: { colors } }: ChartOptions,
): { shapes: Shape[]; bottom: number } {
  const fullPitch = estimateTextWidth('0'.repeat(String(spans.length).length), fontSize) + NUMBER_GAP;
  const pitch = Math.min(fullPitch, (width - fullPitch) / (spans.length - 1));
  const rowCount = pitch < fullPitch ? 2 : 1;
  const rowHeight = fontSize + 2;
  const centres = spans.map(span => span.x + span.width / 2);
  const positions = spreadPositions(centres, pitch, fullPitch / 2, width - fullPitch / 2);
  const getLabelTop = (index: number): number => top + LEADER_HEIGHT + (index % rowCount) * rowHeight;

  const leaders = positions.map(
    (x, index): Polyline => [
      [centres[index], top + 1],
      [centres[index], top + 2.5],
      [x, top + LEADER_HEIGHT - 1.5],
      [x, getLabelTop(index)],
    ],
  );
  const numbers = positions.map(
    (x, index): Shape => ({
      type: 'text',
      text: String(index + 1),
      x,
      y: getLabelTop(index) + fontSize,
      fontSize,
      fill: colors.secondaryText,
      anchor: 'middle',
      isStrong: true,
    }),
  );
  return {
    shapes: [
      { type: 'path', polylines: leaders, stroke: colors.controlBorder, strokeWidth: 0.7 },
      ...numbers,
    ],
    bottom: top + LEADER_HEIGHT + rowCount * rowHeight + 1,
  };
}
