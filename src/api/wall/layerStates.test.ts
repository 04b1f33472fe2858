import { buildWall, BUILT_IN_CATALOG } from '../../../test/builders';
import { getAssessment } from './assessment';
import { getLayerStates } from './layerStates';

const WALL = buildWall({ templateId: 'insideInsulation' });
const { result: RESULT } = getAssessment(WALL, BUILT_IN_CATALOG)!;

test('marks the cold face of inside insulation as wet', () => {
  const states = getLayerStates(WALL.layers, RESULT);
  expect(states.map(state => state.hasWetOuterFace)).toEqual([false, true, false, false, false]);
});

test('marks the same face on the layer outside it', () => {
  const states = getLayerStates(WALL.layers, RESULT);
  expect(states.map(state => state.hasWetInnerFace)).toEqual([false, false, true, false, false]);
});

test('gives a zone inside a layer as fractions of its thickness', () => {
  // The 80 mm of wool start behind 12.5 mm of plasterboard.
  const position = { innerLayerIndex: 1, outerLayerIndex: 1, fromDepthMm: 32.5, toDepthMm: 72.5 };
  const result = { ...RESULT, condensationZones: [{ ...RESULT.condensationZones[0], ...position }] };
  expect(getLayerStates(WALL.layers, result)[1]).toMatchObject({
    wetRange: { from: 0.25, to: 0.75 },
    hasWetOuterFace: false,
  });
});

test('does not count a ventilated air layer or the layers outside it', () => {
  const wall = buildWall({ layers: [['solid_brick'], ['air_ventilated'], ['softwood']] });
  const states = getLayerStates(wall.layers, getAssessment(wall, BUILT_IN_CATALOG)?.result);
  expect(states.map(state => state.isCounted)).toEqual([true, false, false]);
});

test('leaves a layer counted and dry without a result', () => {
  const [layer] = WALL.layers;
  expect(getLayerStates([layer], undefined)).toEqual([
    { layer, isCounted: true, hasWetInnerFace: false, hasWetOuterFace: false, wetRange: null },
  ]);
});
