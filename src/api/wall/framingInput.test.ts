import { buildWall } from '../../../test/builders';
import { createFraming, deriveDimensions, getDimensionRanges } from './framingInput';
import { wallSchema } from './schema';

test('the timber fraction is the width over the spacing', () => {
  expect(createFraming({ widthMm: 38.1, spacingMm: 406.4 }).areaFraction).toBeCloseTo(1.5 / 16, 12);
});

test('the width is limited to 90 % of the spacing', () => {
  expect(getDimensionRanges({ widthMm: 45, spacingMm: 100 }).widthMm).toEqual({ min: 10, max: 90 });
});

test('the spacing is limited so that the timber fraction stays valid', () => {
  expect(getDimensionRanges({ widthMm: 18, spacingMm: 400 }).spacingMm).toEqual({ min: 50, max: 1800 });
});

describe.each([0.01, 0.15, 0.9])('dimensions derived from a fraction of %d', areaFraction => {
  const framing = createFraming(deriveDimensions(areaFraction, 'metric'));

  test('give that fraction', () => {
    expect(framing.areaFraction).toBeCloseTo(areaFraction, 12);
  });

  test('can be stored', () => {
    expect(wallSchema.safeParse(buildWall({ layers: [['stone_wool', 100, { framing }]] })).success).toBe(
      true,
    );
  });
});
