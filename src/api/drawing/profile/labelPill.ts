import { clampValue } from '../../calculation/numbers';
import { clipPolyline, createIndices, doBoundsOverlap, expandBounds, getPolylineBounds } from '../geometry';
import { estimateTextWidth, getCentredBaseline } from '../textMetrics';
import type { Bounds, ChartOptions, Point, Polyline, Shape } from '../types';

/** The label never covers `lines`, and covers `bands` only when no other position is near. */
type Obstacles = { lines: Polyline[]; bands: Bounds[] };

export type Label = { text: string; anchor: Point; fill: string; textFill: string };

const SEARCH_STEP = 6;
const PLOT_MARGIN = 3;
const LINE_CLEARANCE = 7;
const BAND_CLEARANCE = 4;
/** Covering or crossing a band costs as much as lying this much further from the anchor. */
const BAND_PENALTY = 90;
/** Among equally near positions, prefers the one whose centre is nearest. */
const CENTRE_DISTANCE_WEIGHT = 0.1;

/** The point nearest to `anchor` on the line that joins the centres of the pill's round ends. */
function getLeaderEnd({ x, y, width, height }: Bounds, anchor: Point): Point {
  return [clampValue(anchor[0], x + height / 2, x + width - height / 2), y + height / 2];
}

function getPositionCost(pill: Bounds, anchor: Point, bands: Bounds[]): number {
  const [endX, endY] = getLeaderEnd(pill, anchor);
  const [leaderLeft, leaderRight] = [Math.min(anchor[0], endX), Math.max(anchor[0], endX)];
  const coversBand = bands.some(band => doBoundsOverlap(expandBounds(band, BAND_CLEARANCE), pill));
  // Beyond another band, the label would seem to belong to that one.
  const crossesBand = bands.some(band => leaderLeft < band.x && band.x + band.width < leaderRight);
  return (
    Math.hypot(endX - anchor[0], endY - anchor[1]) +
    CENTRE_DISTANCE_WEIGHT * Math.abs(pill.x + pill.width / 2 - anchor[0]) +
    (coversBand || crossesBand ? BAND_PENALTY : 0)
  );
}

/** The pill's positions at its `x` that touch no obstacle: level with `anchor`, or next to an obstacle. */
function getClearPositions(
  pill: Bounds,
  anchor: Point,
  area: Bounds,
  lines: Polyline[],
  otherPills: Bounds[],
): Bounds[] {
  const column = expandBounds({ ...area, x: pill.x, width: pill.width }, LINE_CLEARANCE);
  const blockedRanges = [
    ...lines.flatMap(line => clipPolyline(line, column)).map(getPolylineBounds),
    ...otherPills.filter(other => doBoundsOverlap(other, column)),
  ].map(({ y, height }) => ({ min: y - LINE_CLEARANCE - pill.height, max: y + height + LINE_CLEARANCE }));
  return [anchor[1] - pill.height / 2, ...blockedRanges.flatMap(({ min, max }) => [min, max])]
    .map(y => clampValue(y, area.y, area.y + area.height - pill.height))
    .filter(y => blockedRanges.every(({ min, max }) => y <= min || y >= max))
    .map(y => ({ ...pill, y }));
}

/** Moves `cornerPill` leftwards through `area`, and returns the clear position with the lowest cost. */
function findBestPosition(
  cornerPill: Bounds,
  anchor: Point,
  area: Bounds,
  { lines, bands }: Obstacles,
  otherPills: Bounds[],
): Bounds | undefined {
  const positions = createIndices(Math.max(1, (cornerPill.x - area.x) / SEARCH_STEP))
    .map(step => ({ ...cornerPill, x: cornerPill.x - step * SEARCH_STEP }))
    .flatMap(pill => getClearPositions(pill, anchor, area, lines, otherPills));
  const costs = positions.map(pill => getPositionCost(pill, anchor, bands));
  return positions[costs.indexOf(Math.min(...costs))];
}

export function getPillWidth(text: string, fontSize: number): number {
  return estimateTextWidth(text, fontSize) + 1.4 * fontSize;
}

export function drawPill(
  { text, fill, textFill }: Omit<Label, 'anchor'>,
  bounds: Bounds,
  fontSize: number,
): Shape[] {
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
  const area = expandBounds(plot, -PLOT_MARGIN);
  for (const label of labels) {
    const width = getPillWidth(label.text, fontSize);
    const cornerPill = { x: area.x + area.width - width, y: area.y, width, height: 2 * fontSize };
    const otherPills = placed.map(pill => pill.bounds);
    const bounds = findBestPosition(cornerPill, label.anchor, area, obstacles, otherPills);
    if (bounds || placed.length === 0) {
      placed.push({ label, bounds: bounds ?? cornerPill });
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
