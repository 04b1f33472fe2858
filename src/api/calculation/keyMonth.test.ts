import { buildInput } from '../../../test/builders';
import { assessWall, getKeyMonth } from './index';

const STUDS = { framing: { areaFraction: 0.15, lambda: 0.13 } };

test.each([
  ['no finding', 'outsideInsulation'],
  ['surface mould', 'oldBrick'],
  ['winter condensation', 'insideInsulation'],
])('is the coldest month for a wall with %s', (_, templateId) => {
  expect(getKeyMonth(assessWall(buildInput({ templateId })))).toBe(1);
});

test('is a month with summer mould', () => {
  const layers = [['gypsum_board'], ['polyethylene_sheet'], ['glass_wool', 140, STUDS], ['osb', 11]];
  const result = assessWall(buildInput({ cityId: 'us-miami', layers }));

  expect(result.summerMould.months).toContain(getKeyMonth(result));
});

test('is the month that collects most water when the coldest month is dry', () => {
  const result = assessWall(buildInput({ templateId: 'outsideInsulation' }));
  Object.assign(result.months[6], { condensateGm2: 30, accumGm2: 30 });
  Object.assign(result.months[7], { condensateGm2: 10, accumGm2: 40 });

  expect(getKeyMonth({ ...result, maxAccumGm2: 40 })).toBe(7);
});
