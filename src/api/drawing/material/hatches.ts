import { clipPolyline, expandBounds } from '../geometry';
import type { Bounds, PathShape, Point } from '../types';
import type { HatchGenerator } from './hatchPrimitives';
import {
  createCellHatch,
  createCrossHatch,
  createFibreHatch,
  createLoopHatch,
  createStrandHatch,
} from './insulationHatches';
import {
  createAirHatch,
  createArrowHatch,
  createDashHatch,
  createFilmHatch,
  createGrainHatch,
  createLapHatch,
} from './linearHatches';
import {
  createAggregateHatch,
  createBlockHatch,
  createBrickHatch,
  createDiagonalHatch,
  createDotHatch,
  createPoreHatch,
  createStoneHatch,
  createTileHatch,
} from './mineralHatches';

/** The direction in which a layer extends: vertical in a section, horizontal in the editor's list. */
export type Orientation = 'vertical' | 'horizontal';

type Hatch = {
  generate: HatchGenerator;
  strokeWidth: number;
  /** Generated for a vertical layer, and transposed for a horizontal one. */
  isDirectional?: boolean;
};

const HATCHES = {
  brick: { generate: createBrickHatch, strokeWidth: 1.2 },
  block: { generate: createBlockHatch, strokeWidth: 1.2 },
  stone: { generate: createStoneHatch, strokeWidth: 0.9 },
  tile: { generate: createTileHatch, strokeWidth: 1.2 },
  aggregate: { generate: createAggregateHatch, strokeWidth: 0.95 },
  pores: { generate: createPoreHatch, strokeWidth: 0.85 },
  dots: { generate: createDotHatch, strokeWidth: 1.15 },
  diagonal: { generate: createDiagonalHatch, strokeWidth: 0.8 },
  cells: { generate: createCellHatch, strokeWidth: 0.8 },
  cross: { generate: createCrossHatch, strokeWidth: 0.7 },
  fibre: { generate: createFibreHatch, strokeWidth: 0.85 },
  loops: { generate: createLoopHatch, strokeWidth: 1, isDirectional: true },
  strands: { generate: createStrandHatch, strokeWidth: 0.85, isDirectional: true },
  grain: { generate: createGrainHatch, strokeWidth: 0.8, isDirectional: true },
  dashes: { generate: createDashHatch, strokeWidth: 3.2, isDirectional: true },
  film: { generate: createFilmHatch, strokeWidth: 2.4, isDirectional: true },
  laps: { generate: createLapHatch, strokeWidth: 1, isDirectional: true },
  air: { generate: createAirHatch, strokeWidth: 0.9, isDirectional: true },
  arrows: { generate: createArrowHatch, strokeWidth: 1.1, isDirectional: true },
} satisfies Record<string, Hatch>;

export type HatchName = keyof typeof HATCHES;

/** One path, clipped here because Android rasterises an SVG pattern. */
export function drawHatch(
  name: HatchName,
  bounds: Bounds,
  orientation: Orientation,
  stroke: string,
): PathShape {
  const { generate, strokeWidth, isDirectional }: Hatch = HATCHES[name];
  const isTransposed = isDirectional && orientation === 'horizontal';
  const polylines = isTransposed
    ? generate(bounds.height, bounds.width)
    : generate(bounds.width, bounds.height);
  const transformPoint = isTransposed
    ? (point: Point): Point => [bounds.x + point[1], bounds.y + point[0]]
    : (point: Point): Point => [bounds.x + point[0], bounds.y + point[1]];
  const clipBounds = expandBounds(bounds, -Math.min(strokeWidth, bounds.width / 2, bounds.height / 2) / 2);
  return {
    type: 'path',
    polylines: polylines.flatMap(polyline => clipPolyline(polyline.map(transformPoint), clipBounds)),
    stroke,
    strokeWidth,
  };
}
