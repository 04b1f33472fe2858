import { clampValue } from '../../calculation/numbers';
import { clipPolyline, createIndices, doBoundsOverlap, expandBounds } from '../geometry';
import { estimateTextWidth, getCentredBaseline } from '../textMetrics';
import type { Bounds, ChartOptions, Point, Polyline, Shape } from '../types';

/** The label never covers `lines`, and covers `bands` only when no other position is near. */
type Obstacles = { lines: Polyline[]; bands: Bounds[] };

export type Label = { text: string; anchor: Point; fill: string; textFill: string };

const SEARCH_STEP = 6;
const PLOT_MARGIN = 3;
const LINE_CLEARANCE = 7;
/** Covering a band costs as much as lying this much further from the anchor. */
const BAND_PENALTY = 90;
/** Among equally near positions, prefers the one whose centre is nearest. */
const CENTRE_DISTANCE_WEIGHT = 0.1;

/** The point nearest to `anchor` on the line that joins the centres of the pill's round ends. */
function getLeaderEnd({ x, y, width, height }: Bounds, anchor: Point): Point {
  return [clampValue(anchor[0], x + height / 2, x + width - height / 2), y + height / 2];
}

function getPositionCost(pill: Bounds, anchor: Point, bands: Bounds[]): number {
  const [endX, endY] = getLeaderEnd(pill, anchor);
  const coversBand = bands.some(band => doBoundsOverlap(expandBounds(band, 4), pill));
  return (
    Math.hypot(endX - anchor[0], endY - anchor[1]) +
    CENTRE_DISTANCE_WEIGHT * Math.abs(pill.x + pill.width / 2 - anchor[0]) +
    (coversBand ? BAND_PENALTY : 0)
  );
}

/** Every position of the pill inside `plot`, the top right corner first. */
function getPositions(text: string, plot: Bounds, fontSize: number): Bounds[] {
  const width = estimateTextWidth(text, fontSize) + 1.4 * fontSize;
  const height = 2 * fontSize;
  const area = expandBounds(plot, -PLOT_MARGIN);
  const columns = createIndices(Math.max(1, (area.width - width) / SEARCH_STEP));
  return createIndices((area.height - height) / SEARCH_STEP).flatMap(row =>
    columns.map(column => ({
      x: area.x + area.width - width - column * SEARCH_STEP,
      y: area.y + row * SEARCH_STEP,
      width,
      height,
    })),
  );
}

function findClearPosition(
  positions: Bounds[],
  anchor: Point,
  { lines, bands }: Obstacles,
  otherPills: Bounds[],
): Bounds | undefined {
  return positions
    .map(pill => ({ pill, cost: getPositionCost(pill, anchor, bands) }))
    .sort((a, b) => a.cost - b.cost)
    .find(({ pill }) => {
      const clearance = expandBounds(pill, LINE_CLEARANCE);
      return (
        otherPills.every(other => !doBoundsOverlap(other, clearance)) &&
        lines.every(line => clipPolyline(line, clearance).length === 0)
      );
    })?.pill;
}

function drawPill({ text, fill, textFill }: Label, bounds: Bounds, fontSize: number): Shape[] {
  return [
    { type: 'rect', ...bounds, radius: bounds.height / 2, fill },
    {
      type: 'text',
      text,
      x: bounds.x + bounds.width / 2,
      y: getCentredBaseline(bounds.y + bounds.height / 2, fontSize),
      fontSize,
      fill: textFill,
      anchor: 'middle',
      isStrong: true,
    },
  ];
}

/**
 * Each label inside `plot`, as near to its anchor as the obstacles allow, and the leader lines that join them.
 * Without a clear position, the first label takes the top right corner and any other is left out.
 */
export function drawLabelPills(
  labels: Label[],
  plot: Bounds,
  obstacles: Obstacles,
  { fontSize }: ChartOptions,
): { leaders: Shape[]; pills: Shape[] } {
  const placed: { label: Label; bounds: Bounds }[] = [];
  for (const label of labels) {
    const positions = getPositions(label.text, plot, fontSize);
    const bounds = findClearPosition(
      positions,
      label.anchor,
      obstacles,
      placed.map(pill => pill.bounds),
    );
    if (bounds || placed.length === 0) {
      placed.push({ label, bounds: bounds ?? positions[0] });
    }
  }
  return {
    leaders: placed.map(({ label: { anchor, fill }, bounds }) => ({
      type: 'path',
      polylines: [[anchor, getLeaderEnd(bounds, anchor)]],
      stroke: fill,
      strokeWidth: 1.2,
    })),
    pills: placed.flatMap(({ label, bounds }) => drawPill(label, bounds, fontSize)),
  };
}
