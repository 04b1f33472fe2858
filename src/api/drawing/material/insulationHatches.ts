import { clampValue } from '../../calculation/numbers';
import { createIndices, createLine } from '../geometry';
import type { Point, Polyline } from '../types';
import { createArc, scatterMarks } from './hatchPrimitives';

/** Wider loops stretch into spikes. */
const MAX_LOOP_BAND_WIDTH = 44;

/** One line that loops between x = 0 and `width`. */
function createLoops(width: number, height: number): Polyline {
  const margin = Math.min(1.5, width / 6);
  const radius = Math.min(clampValue(0.8 * Math.sqrt(width), 3, 14), Math.max(1, width / 2 - margin));
  const period = 2 * radius;
  const [innerX, outerX] = [margin + radius, width - margin - radius];
  // The angle past a half circle at which each arc meets the tangent that leads to the next.
  const overlapAngle = Math.min(0.5, Math.atan2(radius, outerX - innerX));
  const sweepAngle = Math.PI + 2 * overlapAngle;
  return createIndices(height / period + 2).flatMap(index => [
    ...createArc([innerX, (index - 0.5) * period], radius, -Math.PI / 2 + overlapAngle, -sweepAngle, 10),
    ...createArc([outerX, index * period], radius, -Math.PI / 2 - overlapAngle, sweepAngle, 10),
  ]);
}

/** The drafting symbol for soft insulation, repeated in bands across a thick layer. */
export function createLoopHatch(width: number, height: number): Polyline[] {
  const bandCount = Math.max(1, Math.ceil(width / MAX_LOOP_BAND_WIDTH));
  const bandWidth = width / bandCount;
  const loops = createLoops(bandWidth, height);
  return createIndices(bandCount).map(band =>
    loops.map((point): Point => [point[0] + band * bandWidth, point[1]]),
  );
}

/** A honeycomb of foam cells. */
export function createCellHatch(width: number, height: number): Polyline[] {
  const side = 5;
  const halfWidth = (side * Math.sqrt(3)) / 2;
  const rowHeight = 1.5 * side;
  return createIndices(height / rowHeight + 1).flatMap(row => {
    const zigzag = createIndices(width / halfWidth + 1).map(
      (column): Point => [column * halfWidth, row * rowHeight - ((column + row) % 2) * (side / 2)],
    );
    const walls = zigzag
      .filter((_, column) => (column + row) % 2 === 0)
      .map(([x, y]) => createLine(x, y, x, y + side));
    return [zigzag, ...walls];
  });
}

/** The drafting symbol for rigid boards. */
export function createCrossHatch(width: number, height: number): Polyline[] {
  const spacing = 9;
  return createIndices((width + height) / spacing).flatMap(index => [
    createLine(0, index * spacing, width, index * spacing - width),
    createLine(0, index * spacing - width, width, index * spacing),
  ]);
}

/** Short curled fibres in all directions. */
export function createFibreHatch(width: number, height: number): Polyline[] {
  return scatterMarks(width, height, 7, ([x, y], getRandom) => {
    const radius = 4;
    const angle = 2 * Math.PI * getRandom(2);
    const centre: Point = [x - radius * Math.cos(angle), y - radius * Math.sin(angle)];
    return createArc(centre, radius, angle - 0.7, 1.4, 3);
  });
}

/** Straight strands that lie roughly along the layer. */
export function createStrandHatch(width: number, height: number): Polyline[] {
  return scatterMarks(width, height, 6, ([x, y], getRandom) => {
    const deltaX = 5 * (getRandom(2) - 0.5);
    const deltaY = 2 + 2.5 * getRandom(3);
    return createLine(x - deltaX, y - deltaY, x + deltaX, y + deltaY);
  });
}
