import fc from 'fast-check';
import {
  getBuildUpProblem,
  MAX_FRAMED_LAYER_COUNT,
  MAX_LAYER_COUNT,
  type Framing,
  type HumidityClass,
  type Room,
  type WallInput,
  type WallKind,
  type WallLayer,
} from '../../src/api/calculation';
import { CITIES } from '../../src/api/climate/cities';
import { BUILT_IN_MATERIALS } from '../../src/api/material/builtInMaterials';
import { LIMITS, THICKNESS_LIMITS_MM, type Range } from '../../src/api/wall/limits';
import { resolveLayer } from '../../src/api/wall/resolveWall';
import type { Layer } from '../../src/api/wall/types';
import { BUILT_IN_CATALOG } from '../builders';
import { createClimateArbitrary } from './climate';

/** A fixed seed makes every property test repeatable. */
export const PROPERTY_OPTIONS = { seed: 13788, numRuns: 200 };

const STEP_COUNT = 10_000;

/** Evenly spread over `range`, ends included. `fc.double` would draw mostly values near zero. */
function createRangeArbitrary({ min, max }: Range): fc.Arbitrary<number> {
  return fc
    .integer({ min: 0, max: STEP_COUNT })
    .map(step => Math.min(max, min + ((max - min) * step) / STEP_COUNT));
}

/** Evenly spread over the orders of magnitude of `range`, whose minimum must be positive. */
function createLogRangeArbitrary({ min, max }: Range): fc.Arbitrary<number> {
  return createRangeArbitrary({ min: 0, max: 1 }).map(power => Math.min(max, min * (max / min) ** power));
}

function createRareArbitrary<T>(arbitrary: fc.Arbitrary<T>): fc.Arbitrary<T | undefined> {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, { arbitrary, weight: 1 });
}

const sdArbitrary = fc.oneof(
  fc.constant(LIMITS.sdM.min),
  createLogRangeArbitrary({ min: 0.0001, max: LIMITS.sdM.max }),
);

const framingArbitrary: fc.Arbitrary<Framing> = fc.record({
  areaFraction: createRangeArbitrary(LIMITS.framingFraction),
  lambda: createLogRangeArbitrary(LIMITS.lambda),
});

/** Any built-in material at any valid thickness, sometimes with overrides or framing. */
const layerArbitrary: fc.Arbitrary<Layer> = fc.constantFrom(...BUILT_IN_MATERIALS).chain(material =>
  fc.record({
    id: fc.uuid(),
    materialId: fc.constant(material.id),
    thicknessMm: fc.oneof(
      fc.constant(material.defaultThicknessMm),
      createLogRangeArbitrary(THICKNESS_LIMITS_MM[material.kind]),
    ),
    lambdaOverride: createRareArbitrary(createLogRangeArbitrary(LIMITS.lambda)),
    muOverride: createRareArbitrary(createLogRangeArbitrary(LIMITS.mu)),
    sdOverride: createRareArbitrary(sdArbitrary),
    framing: createRareArbitrary(framingArbitrary),
  }),
);

function removeExcessFraming(layers: Layer[]): Layer[] {
  const excessLayers = layers.filter(layer => layer.framing).slice(MAX_FRAMED_LAYER_COUNT);
  return layers.map(layer => (excessLayers.includes(layer) ? { ...layer, framing: undefined } : layer));
}

/** One to twenty resolved layers that `assessWall` accepts. */
const wallLayersArbitrary: fc.Arbitrary<WallLayer[]> = fc
  .oneof(
    fc.array(layerArbitrary, { minLength: 1, maxLength: 6 }),
    fc.array(layerArbitrary, { minLength: 1, maxLength: MAX_LAYER_COUNT, size: 'max' }),
  )
  .map(layers => removeExcessFraming(layers).map(layer => resolveLayer(layer, BUILT_IN_CATALOG)))
  .filter(layers => getBuildUpProblem(layers) === null);

const roomArbitrary: fc.Arbitrary<Room> = fc.record({
  humidityClass: fc.constantFrom<HumidityClass>(1, 2, 3, 4, 5),
  tempC: fc.oneof(fc.constant(20), createRangeArbitrary(LIMITS.roomTempC)),
  measuredRh: createRareArbitrary(createRangeArbitrary(LIMITS.measuredRh)),
});

/** Any wall or roof, room and climate within the app's limits. */
export const wallInputArbitrary: fc.Arbitrary<WallInput> = fc.record({
  kind: fc.constantFrom<WallKind>('wall', 'roof'),
  layers: wallLayersArbitrary,
  climate: fc.oneof(
    { arbitrary: fc.constantFrom(...CITIES).map(city => city.monthly), weight: 3 },
    { arbitrary: createClimateArbitrary(createRangeArbitrary), weight: 1 },
  ),
  room: roomArbitrary,
});
