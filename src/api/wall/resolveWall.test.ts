import { buildCustomMaterial, buildInput, buildWall } from '../../../test/builders';
import { getCity } from '../climate/cities';
import { createMaterialCatalog } from '../material/catalog';
import { resolveWall } from './resolveWall';

const FRAMING = { areaFraction: 0.1, lambda: 0.13 };

function resolveSingleLayer(...layerOptions) {
  return buildInput({ layers: [layerOptions] }).layers[0];
}

test('takes λ from the material and sd from μ × thickness', () => {
  expect(resolveSingleLayer('solid_brick', 380, { id: 'layer-1' })).toStrictEqual({
    layerId: 'layer-1',
    materialId: 'solid_brick',
    category: 'masonry',
    kind: 'solid',
    thicknessMm: 380,
    lambda: 0.8,
    sdM: 3.8,
    woodBased: false,
    capillaryActive: false,
  });
});

test.each([
  [{ lambdaOverride: 0.6 }, { lambda: 0.6, sdM: 2 }],
  [{ muOverride: 5 }, { lambda: 0.8, sdM: 1 }],
  [{ muOverride: 5, sdOverride: 7 }, { sdM: 7 }],
  [{ sdOverride: 0 }, { sdM: 0 }],
])('applies the overrides %j to a solid', (overrides, expected) => {
  expect(resolveSingleLayer('solid_brick', 200, overrides)).toMatchObject(expected);
});

test('gives a sheet its sd at any thickness', () => {
  expect(resolveSingleLayer('polyethylene_sheet', 1)).toMatchObject({ kind: 'sheet', sdM: 50 });
});

test('applies an sd override to a sheet', () => {
  expect(resolveSingleLayer('vapour_retarder', 0.2, { sdOverride: 20 })).toMatchObject({ sdM: 20 });
});

test('passes on framing without its dimensions', () => {
  const framing = { ...FRAMING, dimensions: { widthMm: 60, spacingMm: 600 } };
  expect(resolveSingleLayer('air_unventilated', 50, { framing }).framing).toEqual(FRAMING);
});

test('ignores framing on a sheet', () => {
  expect(resolveSingleLayer('vapour_retarder', 0.2, { framing: FRAMING })).not.toHaveProperty('framing');
});

test('resolves a custom material', () => {
  const material = buildCustomMaterial({ lambda: 0.031, mu: 20 });
  const input = resolveWall(buildWall({ layers: [[material.id, 100]] }), createMaterialCatalog([material]));
  expect(input.layers[0]).toMatchObject({ lambda: 0.031, sdM: 2 });
});

test('uses the climate of the location', () => {
  expect(buildInput({ cityId: 'ro-sibiu' }).climate).toEqual(getCity('ro-sibiu').monthly);
});

test('prefers a climate override to the climate of the location', () => {
  const climateOverride = getCity('us-miami').monthly;
  expect(buildInput({ climateOverride }).climate).toEqual(climateOverride);
});
