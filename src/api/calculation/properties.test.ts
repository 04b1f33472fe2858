import fc from 'fast-check';
import { PROPERTY_OPTIONS, wallInputArbitrary } from '../../../test/arbitraries/wallInput';
import { THICKNESS_LIMITS_MM } from '../wall/limits';
import {
  assessWall,
  findFixes,
  getMonthProfile,
  getProfilePointAt,
  getWallUValue,
  getWallVerdict,
  isPassing,
  runSearch,
  searchSafetyMargin,
} from './index';

const SLOW_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 80 };
const monthArbitrary = fc.integer({ min: 1, max: 12 });

function checkWalls(check, options = PROPERTY_OPTIONS) {
  fc.assert(
    fc.property(wallInputArbitrary, monthArbitrary, (input, month) => {
      check(input, assessWall(input), month);
    }),
    options,
  );
}

function listNumbers(value) {
  if (typeof value === 'number') {
    return [value];
  }
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listNumbers) : [];
}

function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

test('every figure of the result and the profile is finite', () => {
  checkWalls((input, result, month) => {
    const numbers = listNumbers([result, getMonthProfile(input, result, month)]);

    expect(numbers.filter(number => !Number.isFinite(number))).toEqual([]);
  });
});

test('the verdict alone equals that of the whole result', () => {
  checkWalls((input, { verdict }) => {
    expect(getWallVerdict(input)).toBe(verdict);
  });
});

test('the U-value alone equals that of the whole result', () => {
  checkWalls((input, { uValue }) => {
    expect(getWallUValue(input)).toBe(uValue);
  });
});

test('no plane holds negative water', () => {
  checkWalls((_, { condensationInterfaces }) => {
    expect(condensationInterfaces.flatMap(plane => plane.accumGm2).filter(water => water < 0)).toEqual([]);
  });
});

test('the planes and the zones both add up to the stored water', () => {
  checkWalls((_, { months, condensationInterfaces, condensationZones }, month) => {
    const { accumGm2 } = months[month - 1];

    expect(getSum(condensationInterfaces.map(plane => plane.accumGm2[month - 1]))).toBeCloseTo(accumGm2, 4);
    expect(getSum(condensationZones.map(zone => zone.accumGm2[month - 1]))).toBeCloseTo(accumGm2, 4);
  });
});

test('the water balance closes from month to month', () => {
  checkWalls((_, { months, startMonth }) => {
    for (const { month, condensateGm2, accumGm2 } of months.filter(other => other.month !== startMonth)) {
      expect(months[(month + 10) % 12].accumGm2 + condensateGm2).toBeCloseTo(accumGm2, 4);
    }
  });
});

test('a wall that dries out gains less than 1 g/m² in the reported year', () => {
  checkWalls((_, { months, driesOut }) => {
    fc.pre(driesOut);

    expect(getSum(months.map(month => month.condensateGm2))).toBeLessThan(1);
  });
});

test('a start month comes with a wet plane, and the reverse', () => {
  checkWalls((_, { startMonth, condensationInterfaces }) => {
    expect(startMonth !== null).toBe(condensationInterfaces.length > 0);
  });
});

test('thicker solid layers never raise the U-value', () => {
  checkWalls((input, { uValue }) => {
    const layers = input.layers.map(layer =>
      layer.kind === 'solid' ? { ...layer, thicknessMm: layer.thicknessMm + 10 } : layer,
    );

    expect(assessWall({ ...input, layers }).uValue).toBeLessThanOrEqual(uValue);
  });
});

test('the dew point never crosses the temperature', () => {
  checkWalls((input, result, month) => {
    const profile = getMonthProfile(input, result, month);
    const midpoints = profile.points
      .slice(1)
      .map((point, index) => getProfilePointAt(profile, (point.depthMm + profile.points[index].depthMm) / 2));
    const points = [profile.indoorAir, profile.outdoorAir, ...profile.points, ...midpoints];

    expect(points.filter(point => !(point.dewPointC <= point.tempC))).toEqual([]);
  });
});

test('the profile marks all the stored water of its month', () => {
  checkWalls((input, result, month) => {
    const { wetPoints } = getMonthProfile(input, result, month);

    expect(getSum(wetPoints.map(point => point.accumGm2))).toBeCloseTo(result.months[month - 1].accumGm2, 4);
  });
});

test('every fix passes, within the thickness limits', () => {
  checkWalls(input => {
    for (const { layers } of findFixes(input)) {
      const outOfRangeLayers = layers.filter(
        ({ kind, thicknessMm }) =>
          thicknessMm < THICKNESS_LIMITS_MM[kind].min || thicknessMm > THICKNESS_LIMITS_MM[kind].max,
      );

      expect(assessWall({ ...input, layers }).verdict).not.toBe('AtRisk');
      expect(outOfRangeLayers).toEqual([]);
    }
  });
});

test('a humidity limit that is offered for direct comparison agrees with the verdict', () => {
  checkWalls((input, { verdict }) => {
    const { rhFinding, assumedRh, maxPassingRh } = runSearch(searchSafetyMargin(input));
    fc.pre(rhFinding === 'limit');

    expect(Math.round(assumedRh * 100) <= Math.round(maxPassingRh * 100)).toBe(isPassing(verdict));
  }, SLOW_OPTIONS);
});
