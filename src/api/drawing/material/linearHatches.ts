import { clampValue } from '../../calculation/numbers';
import { createIndices, createLine } from '../geometry';
import type { Point, Polyline } from '../types';
import { createArc } from './hatchPrimitives';

/** The centres of the equal lanes, about `laneWidth` wide, that fill `width`. */
function getLaneCentres(width: number, laneWidth: number): number[] {
  const laneCount = Math.max(1, Math.round(width / laneWidth));
  return createIndices(laneCount).map(lane => ((lane + 0.5) * width) / laneCount);
}

export function createGrainHatch(width: number, height: number): Polyline[] {
  const sampleSpacing = 5;
  const amplitude = Math.min(2.4, width / 9);
  return getLaneCentres(width, 4.5).map(x =>
    createIndices(height / sampleSpacing + 1).map((index): Point => {
      const y = index * sampleSpacing;
      return [x + amplitude * (Math.sin(y / 15 + x / 9) + 0.4 * Math.sin(y / 7 - x / 4)), y];
    }),
  );
}

/** The drafting symbol for a membrane. */
export function createDashHatch(width: number, height: number): Polyline[] {
  const period = 11;
  return createIndices(height / period).map(index =>
    createLine(width / 2, index * period + 3, width / 2, index * period + 7.5),
  );
}

/** One continuous line, for paint and metal. */
export function createFilmHatch(width: number, height: number): Polyline[] {
  return [createLine(width / 2, 0, width / 2, height)];
}

/** Overlapping tiles or siding. */
export function createLapHatch(width: number, height: number): Polyline[] {
  const period = 18;
  const halfDepth = Math.min(width / 3, 2.5);
  return getLaneCentres(width, 12).map((x, lane) =>
    createIndices(height / period + 1).flatMap((index): Polyline => {
      const y = (index - (lane % 2) * 0.5) * period;
      return [
        [x - halfDepth, y],
        [x + halfDepth, y + period],
      ];
    }),
  );
}

/** Small eddies of still air. */
export function createAirHatch(width: number, height: number): Polyline[] {
  const period = 24;
  const radius = 2;
  return getLaneCentres(width, 16).flatMap((x, lane) =>
    createIndices(height / period).map(index => {
      const y = (index + 0.2 + (lane % 2) * 0.5) * period;
      return [
        ...createArc([x - 1.2, y], radius, -0.93, 1.86, 3),
        ...createArc([x + 1.2, y + 3.2], radius, Math.PI + 0.93, -1.86, 3),
      ];
    }),
  );
}

/** Arrows along the layer. */
export function createArrowHatch(width: number, height: number): Polyline[] {
  const headSize = clampValue(width / 3, 1, 3);
  return getLaneCentres(width, 20).flatMap(x =>
    getLaneCentres(height, 28).flatMap((y): Polyline[] => [
      createLine(x, y + 7, x, y - 7),
      [
        [x - headSize, y - 3.5],
        [x, y - 7],
        [x + headSize, y - 3.5],
      ],
    ]),
  );
}
