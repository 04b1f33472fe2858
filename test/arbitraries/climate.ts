import fc from 'fast-check';
import type { ClimateMonth } from '../../src/api/calculation';
import { MONTH_COUNT } from '../../src/api/calculation/calendar';
import { LIMITS, type Range } from '../../src/api/wall/limits';

/** Twelve unrelated months, as a user could type them. `createNumberArbitrary` draws each figure. */
export function createClimateArbitrary(
  createNumberArbitrary: (range: Range) => fc.Arbitrary<number>,
): fc.Arbitrary<ClimateMonth[]> {
  const monthArbitrary = fc.record({
    tempC: createNumberArbitrary(LIMITS.outdoorTempC),
    rh: createNumberArbitrary(LIMITS.outdoorRh),
  });
  return fc
    .array(monthArbitrary, { minLength: MONTH_COUNT, maxLength: MONTH_COUNT })
    .map(months => months.map((figures, index) => ({ month: index + 1, ...figures })));
}
