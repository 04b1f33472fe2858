import { clampValue } from '../../calculation/numbers';
import { clipPolyline, createIndices, doBoundsOverlap, expandBounds } from '../geometry';
import { estimateTextWidth, getCentredBaseline } from '../textMetrics';
import type { Bounds, ChartOptions, Point, Polyline, Shape } from '../types';

/** The label never covers `lines`, and covers `bands` only when no other position is near. */
type Obstacles = { lines: Polyline[]; bands: Bounds[] };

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

function findPillBounds(
  width: number,
  height: number,
  anchor: Point,
  plot: Bounds,
  obstacles: Obstacles,
): Bounds {
  const area = expandBounds(plot, -PLOT_MARGIN);
  const columns = createIndices(Math.max(1, (area.width - width) / SEARCH_STEP));
  const candidates = createIndices((area.height - height) / SEARCH_STEP).flatMap(row =>
    columns.map(column => {
      const pill = {
        x: area.x + area.width - width - column * SEARCH_STEP,
        y: area.y + row * SEARCH_STEP,
        width,
        height,
      };
      return { pill, cost: getPositionCost(pill, anchor, obstacles.bands) };
    }),
  );
  const isClear = ({ pill }: { pill: Bounds }): boolean => {
    const clearance = expandBounds(pill, LINE_CLEARANCE);
    return obstacles.lines.every(line => clipPolyline(line, clearance).length === 0);
  };
  const topRightCandidate = candidates[0];
  return (candidates.sort((a, b) => a.cost - b.cost).find(isClear) ?? topRightCandidate).pill;
}

/** A label inside `plot`, as near to `anchor` as the obstacles allow, and the leader line that joins them. */
export function drawLabelPill(
  text: string,
  anchor: Point,
  plot: Bounds,
  obstacles: Obstacles,
  { fontSize, theme: { colors } }: ChartOptions,
): { leader: Shape; pill: Shape[] } {
  const height = 2 * fontSize;
  const bounds = findPillBounds(
    estimateTextWidth(text, fontSize) + 1.4 * fontSize,
    height,
    anchor,
    plot,
    obstacles,
  );
  return {
    leader: {
      type: 'path',
      polylines: [[anchor, getLeaderEnd(bounds, anchor)]],
      stroke: colors.water,
      strokeWidth: 1.2,
    },
    pill: [
      { type: 'rect', ...bounds, radius: height / 2, fill: colors.water },
      {
        type: 'text',
        text,
        x: bounds.x + bounds.width / 2,
        y: getCentredBaseline(bounds.y + height / 2, fontSize),
        fontSize,
        fill: colors.onWater,
        anchor: 'middle',
        isStrong: true,
      },
    ],
  };
}
