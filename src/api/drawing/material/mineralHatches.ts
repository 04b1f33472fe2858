import { createIndices, createLine } from '../geometry';
import type { Polyline } from '../types';
import { createArc, createDot, getNoise, scatterMarks } from './hatchPrimitives';

const FULL_TURN = 2 * Math.PI;

/** Bed joints and head joints. Every second course is shifted by `shift` units. */
function createBond(
  width: number,
  height: number,
  unitWidth: number,
  unitHeight: number,
  shift: number,
): Polyline[] {
  return createIndices(height / unitHeight).flatMap(row => {
    const top = row * unitHeight;
    const headJoints = createIndices(width / unitWidth).map(column => {
      const x = (column + 1 - (row % 2) * shift) * unitWidth;
      return createLine(x, top, x, top + unitHeight);
    });
    return [createLine(0, top + unitHeight, width, top + unitHeight), ...headJoints];
  });
}

export function createBrickHatch(width: number, height: number): Polyline[] {
  return createBond(width, height, 24, 9, 0.5);
}

export function createTileHatch(width: number, height: number): Polyline[] {
  return createBond(width, height, 15, 15, 0);
}

/** Large units with vertical perforations. */
export function createBlockHatch(width: number, height: number): Polyline[] {
  const unitWidth = 36;
  const unitHeight = 20;
  const slotSpacing = unitWidth / 6;
  const slots = createIndices(height / unitHeight).flatMap(row =>
    createIndices(width / slotSpacing)
      .filter(column => (column + (row % 2) * 3) % 6 !== 0)
      .map(column =>
        createLine(column * slotSpacing, row * unitHeight + 7, column * slotSpacing, row * unitHeight + 13),
      ),
  );
  return [...createBond(width, height, unitWidth, unitHeight, 0.5), ...slots];
}

/** Coursed rubble: stones of uneven size with cut corners. */
export function createStoneHatch(width: number, height: number): Polyline[] {
  const unitWidth = 25;
  const unitHeight = 15;
  const getLeft = (column: number, row: number): number =>
    (column - 0.6 - (row % 2) * 0.5 + getNoise(column, row, 0) * 0.6) * unitWidth;
  const getTop = (row: number): number => (row - getNoise(0, row, 1) * 0.35) * unitHeight;
  return createIndices(height / unitHeight + 1).flatMap(row =>
    createIndices(width / unitWidth + 2).map((column): Polyline => {
      const [left, right] = [getLeft(column, row) + 1.1, getLeft(column + 1, row) - 1.1];
      const [top, bottom] = [getTop(row) + 1.1, getTop(row + 1) - 1.1];
      const [a, b, c, d] = [2, 3, 4, 5].map(seed => 1.2 + 2.8 * getNoise(column, row, seed));
      return [
        [left + a, top],
        [right - b, top],
        [right, top + b],
        [right, bottom - c],
        [right - c, bottom],
        [left + d, bottom],
        [left, bottom - d],
        [left, top + a],
        [left + a, top],
      ];
    }),
  );
}

/** Triangles of coarse aggregate among grains of sand. */
export function createAggregateHatch(width: number, height: number): Polyline[] {
  return scatterMarks(width, height, 7.5, (centre, getRandom) =>
    getRandom(2) < 0.36
      ? createArc(centre, 1.7 + 1.3 * getRandom(3), FULL_TURN * getRandom(4), FULL_TURN, 3)
      : createDot(centre),
  );
}

export function createPoreHatch(width: number, height: number): Polyline[] {
  return scatterMarks(width, height, 8.5, (centre, getRandom) =>
    getRandom(2) < 0.55 ? createArc(centre, 1.1 + 1.1 * getRandom(3), 0, FULL_TURN, 8) : createDot(centre),
  );
}

export function createDotHatch(width: number, height: number): Polyline[] {
  return scatterMarks(width, height, 5, createDot);
}

export function createDiagonalHatch(width: number, height: number): Polyline[] {
  const spacing = 6;
  return createIndices((width + height) / spacing).map(index =>
    createLine(0, index * spacing, width, index * spacing - width),
  );
}
