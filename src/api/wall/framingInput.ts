import { MAX_FRAMED_LAYER_COUNT } from '../calculation';
import { removeRoundingNoise } from '../calculation/numbers';
import type { MaterialCatalog } from '../material/types';
import type { UnitSystem } from '../units/types';
import { TIMBER_LAMBDA } from './framing';
import { clampToRange, LIMITS, type Range } from './limits';
import { resolveLayer } from './resolveWall';
import type { Layer, LayerFraming } from './types';

export type FramingDimensions = NonNullable<LayerFraming['dimensions']>;

/** `unitSystem` is the one in which the trade names the preset. */
export type FramingPreset = { unitSystem: UnitSystem; dimensions: FramingDimensions };

const METRIC_PRESETS: FramingPreset[] = [
  { unitSystem: 'metric', dimensions: { widthMm: 60, spacingMm: 625 } },
  { unitSystem: 'metric', dimensions: { widthMm: 45, spacingMm: 600 } },
  { unitSystem: 'metric', dimensions: { widthMm: 80, spacingMm: 800 } },
];

/** Two-by lumber, 1.5 in wide, at 16 and 24 in. */
const US_PRESETS: FramingPreset[] = [
  { unitSystem: 'us', dimensions: { widthMm: 38.1, spacingMm: 406.4 } },
  { unitSystem: 'us', dimensions: { widthMm: 38.1, spacingMm: 609.6 } },
];

/** The first is the default. Metric users get the inch sizes too, because Canada frames with them. */
export function listFramingPresets(unitSystem: UnitSystem): FramingPreset[] {
  return unitSystem === 'us' ? US_PRESETS : [...METRIC_PRESETS, ...US_PRESETS];
}

export function createFraming(dimensions: FramingDimensions, lambda: number = TIMBER_LAMBDA): LayerFraming {
  const areaFraction = clampToRange(dimensions.widthMm / dimensions.spacingMm, LIMITS.framingFraction);
  return { areaFraction, lambda, dimensions };
}

/** A width and spacing that give `areaFraction`, at the default spacing where the limits allow it. */
export function deriveDimensions(areaFraction: number, unitSystem: UnitSystem): FramingDimensions {
  const defaultSpacingMm = listFramingPresets(unitSystem)[0].dimensions.spacingMm;
  const widthMm = clampToRange(areaFraction * defaultSpacingMm, LIMITS.framingWidthMm);
  return { widthMm: removeRoundingNoise(widthMm), spacingMm: removeRoundingNoise(widthMm / areaFraction) };
}

/** For each dimension, the values that give a valid timber fraction with the other one unchanged. */
export function getDimensionRanges({
  widthMm,
  spacingMm,
}: FramingDimensions): Record<keyof FramingDimensions, Range> {
  const { framingFraction, framingWidthMm, framingSpacingMm } = LIMITS;
  return {
    widthMm: {
      min: clampToRange(spacingMm * framingFraction.min, framingWidthMm),
      max: clampToRange(spacingMm * framingFraction.max, framingWidthMm),
    },
    spacingMm: {
      min: clampToRange(widthMm / framingFraction.max, framingSpacingMm),
      max: clampToRange(widthMm / framingFraction.min, framingSpacingMm),
    },
  };
}

export function isFramingLimitReached(layers: Layer[], catalog: MaterialCatalog): boolean {
  return layers.filter(layer => resolveLayer(layer, catalog).framing).length >= MAX_FRAMED_LAYER_COUNT;
}
