import { createIndices } from '../geometry';
import type { Point, Polyline } from '../types';

/** Generates lines that cover at least the area from (0, 0) to (`width`, `height`). The caller clips them. */
export type HatchGenerator = (width: number, height: number) => Polyline[];

/** A value from 0 to 1 that depends only on its arguments, so a hatch keeps still while its layer grows. */
export function getNoise(column: number, row: number, seed: number): number {
  const value = Math.sin(column * 127.1 + row * 311.7 + seed * 74.7) * 43758.5453;
  return value - Math.floor(value);
}

export function createArc(
  [x, y]: Point,
  radius: number,
  startAngle: number,
  sweepAngle: number,
  segmentCount: number,
): Polyline {
  return createIndices(segmentCount + 1).map(index => {
    const angle = startAngle + (sweepAngle * index) / segmentCount;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

/** A segment so short that its round caps form a dot. */
export function createDot([x, y]: Point): Polyline {
  return [
    [x, y],
    [x + 0.1, y],
  ];
}

/** Calls `createMark` once for each cell of a staggered grid, with a randomly displaced centre. */
export function scatterMarks(
  width: number,
  height: number,
  spacing: number,
  createMark: (centre: Point, getRandom: (seed: number) => number) => Polyline,
): Polyline[] {
  return createIndices(height / spacing).flatMap(row =>
    createIndices(width / spacing).map(column => {
      const getRandom = (seed: number): number => getNoise(column, row, seed);
      const x = (column + (row % 2) * 0.5 + getRandom(0) * 0.5) * spacing;
      const y = (row + 0.25 + getRandom(1) * 0.5) * spacing;
      return createMark([x, y], getRandom);
    }),
  );
}
