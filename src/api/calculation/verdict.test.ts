import { isNearMiss } from './index';

test.each([
  ['a wall that passes', false, { riskCauses: [] }],
  ['water 5 % over the limit', true, { riskCauses: ['waterOverLimit'], maxAccumGm2: 210, limitGm2: 200 }],
  ['water 50 % over the limit', false, { riskCauses: ['waterOverLimit'], maxAccumGm2: 300, limitGm2: 200 }],
  ['a trace at sealed timber', false, { riskCauses: ['waterOverLimit'], maxAccumGm2: 0.1, limitGm2: 0 }],
  ['an fRsi 0.01 too low', true, { riskCauses: ['surfaceMould'], fRsi: 0.77, fRsiMin: 0.78 }],
  ['an fRsi 0.1 too low', false, { riskCauses: ['surfaceMould'], fRsi: 0.68, fRsiMin: 0.78 }],
  [
    'water that also builds up',
    false,
    { riskCauses: ['waterOverLimit', 'waterAccumulates'], maxAccumGm2: 210, limitGm2: 200 },
  ],
])('isNearMiss for %s is %p', (_, expected, result) => {
  expect(isNearMiss(result)).toBe(expected);
});
