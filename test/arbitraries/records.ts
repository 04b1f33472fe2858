import fc from 'fast-check';
import { MAX_LAYER_COUNT } from '../../src/api/calculation';
import { BUILT_IN_MATERIALS } from '../../src/api/material/builtInMaterials';
import { MATERIAL_CATEGORIES } from '../../src/api/material/categories';
import type { CustomMaterial, Material } from '../../src/api/material/types';
import type { Records } from '../../src/api/storage/types';
import { LIMITS, MAX_NAME_LENGTH, THICKNESS_LIMITS_MM, type Range } from '../../src/api/wall/limits';
import { ROOM_TYPES } from '../../src/api/wall/roomTypes';
import { TEMPLATE_IDS } from '../../src/api/wall/templates';
import type { Layer, Wall } from '../../src/api/wall/types';
import { createClimateArbitrary } from './climate';

/** Adding 0 turns -0, which neither JSON nor SQLite keeps, into 0. */
function createNumberArbitrary(range: Range) {
  return fc.double({ ...range, noNaN: true }).map(value => value + 0);
}

function createOptionalArbitrary<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

const nameArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: MAX_NAME_LENGTH, size: 'max' })
  .filter(name => name.trim() !== '' && !/[\0\uFEFF]/.test(name));

const timestampArbitrary = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());

const climateArbitrary = createClimateArbitrary(createNumberArbitrary);

const materialShape = {
  id: fc.uuid(),
  builtIn: fc.constant(false),
  name: nameArbitrary,
  category: fc.constantFrom(...MATERIAL_CATEGORIES),
  density: createOptionalArbitrary(createNumberArbitrary(LIMITS.density)),
  capillaryActive: fc.boolean(),
  woodBased: fc.boolean(),
  createdAt: timestampArbitrary,
};

const customMaterialArbitrary: fc.Arbitrary<CustomMaterial> = fc.oneof(
  fc.record({
    ...materialShape,
    kind: fc.constant('solid'),
    defaultThicknessMm: createNumberArbitrary(THICKNESS_LIMITS_MM.solid),
    lambda: createNumberArbitrary(LIMITS.lambda),
    mu: createNumberArbitrary(LIMITS.mu),
    statedSdM: createOptionalArbitrary(createNumberArbitrary(LIMITS.sdM)),
  }),
  fc.record({
    ...materialShape,
    kind: fc.constant('sheet'),
    defaultThicknessMm: createNumberArbitrary(THICKNESS_LIMITS_MM.sheet),
    sdM: createNumberArbitrary(LIMITS.sdM),
  }),
);

const framingArbitrary = fc.record({
  areaFraction: createNumberArbitrary(LIMITS.framingFraction),
  lambda: createNumberArbitrary(LIMITS.lambda),
  dimensions: createOptionalArbitrary(
    fc.record({
      widthMm: createNumberArbitrary(LIMITS.framingWidthMm),
      spacingMm: createNumberArbitrary(LIMITS.framingSpacingMm),
    }),
  ),
});

function createLayerArbitrary(material: Material): fc.Arbitrary<Layer> {
  return fc.record({
    id: fc.uuid(),
    materialId: fc.constant(material.id),
    thicknessMm: createNumberArbitrary(THICKNESS_LIMITS_MM[material.kind]),
    lambdaOverride: createOptionalArbitrary(createNumberArbitrary(LIMITS.lambda)),
    muOverride: createOptionalArbitrary(createNumberArbitrary(LIMITS.mu)),
    sdOverride: createOptionalArbitrary(createNumberArbitrary(LIMITS.sdM)),
    framing: createOptionalArbitrary(framingArbitrary),
    fixType: createOptionalArbitrary(
      fc.constantFrom('vapourRetarder', 'insulation', 'barrierRemoval', 'thinnerInsulation'),
    ),
  });
}

/** Any storable wall, including build-ups that cannot be assessed. */
function createWallArbitrary(customMaterials: CustomMaterial[]): fc.Arbitrary<Wall> {
  const materialArbitrary = fc.oneof<fc.Arbitrary<Material>[]>(
    fc.constantFrom(...BUILT_IN_MATERIALS),
    fc.constantFrom(...customMaterials),
  );
  return fc.record({
    id: fc.uuid(),
    name: nameArbitrary,
    kind: fc.constantFrom('wall', 'roof'),
    templateId: createOptionalArbitrary(fc.constantFrom(...TEMPLATE_IDS)),
    location: fc.record({
      source: fc.constantFrom('location', 'coords', 'city'),
      lat: createNumberArbitrary(LIMITS.lat),
      lon: createNumberArbitrary(LIMITS.lon),
      elevationM: createNumberArbitrary(LIMITS.elevationM),
      isElevationEntered: fc.boolean(),
      cityId: createOptionalArbitrary(fc.constant('de-berlin')),
      isConfirmed: fc.boolean(),
      monthly: climateArbitrary,
    }),
    climateOverride: createOptionalArbitrary(climateArbitrary),
    room: fc.record({
      typeId: fc.constantFrom(...ROOM_TYPES.map(({ id }) => id)),
      tempC: createNumberArbitrary(LIMITS.roomTempC),
      isTempEntered: fc.boolean(),
      measuredRh: createOptionalArbitrary(createNumberArbitrary(LIMITS.measuredRh)),
    }),
    uValueTarget: createOptionalArbitrary(
      fc.oneof(
        fc.record({ kind: fc.constant('reference'), referenceId: fc.constant('germanyGeg') }),
        fc.record({ kind: fc.constant('custom'), uValue: createNumberArbitrary(LIMITS.uValueTarget) }),
      ),
    ),
    layers: fc.uniqueArray(materialArbitrary.chain(createLayerArbitrary), {
      maxLength: MAX_LAYER_COUNT,
      size: 'max',
      selector: ({ id }) => id,
    }),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  });
}

/** One wall, and custom materials that its layers may use. */
export const recordsArbitrary: fc.Arbitrary<Records> = fc
  .uniqueArray(customMaterialArbitrary, { minLength: 1, maxLength: 3, selector: ({ id }) => id })
  .chain(materials => createWallArbitrary(materials).map(wall => ({ walls: [wall], materials })));
