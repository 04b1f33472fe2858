import { buildWall, BUILT_IN_CATALOG } from '../../../test/builders';
import { getAssessment } from './assessment';

function assessTemplate(templateId) {
  return getAssessment(buildWall({ templateId }), BUILT_IN_CATALOG).result;
}

test.each([
  ['oldBrick', 'AtRisk', 1.46],
  ['insideInsulation', 'AtRisk', 0.33],
  ['outsideInsulation', 'Safe', 0.24],
  ['aeratedConcrete', 'Safe', 0.33],
  ['concretePanel', 'Acceptable', 0.66],
  ['timberFrame', 'Safe', 0.19],
  ['roof', 'Safe', 0.21],
])('template %s in a Berlin bedroom is %s with U %d', (templateId, expectedVerdict, expectedUValue) => {
  const { verdict, uValue } = assessTemplate(templateId);
  expect(verdict).toBe(expectedVerdict);
  expect(uValue).toBeCloseTo(expectedUValue, 2);
});

test('the inside insulation template collects about 5,800 g/m²', () => {
  expect(assessTemplate('insideInsulation').maxAccumGm2).toBeCloseTo(5800, -2);
});

test('the concrete panel template collects about 29 g/m²', () => {
  expect(assessTemplate('concretePanel').maxAccumGm2).toBeCloseTo(29, 0);
});

test.each([
  ['no layers', []],
  ['a ventilated first layer', [['air_ventilated'], ['solid_brick']]],
])('returns null for a wall with %s', (_, layers) => {
  expect(getAssessment(buildWall({ layers }), BUILT_IN_CATALOG)).toBeNull();
});
