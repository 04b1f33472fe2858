import { createLocalizer } from '../i18n/createLocalizer';
import { LANGUAGES } from '../i18n/language';
import { LIMITS, THICKNESS_LIMITS_MM } from '../wall/limits';
import { formatRange } from './formatRange';
import { UNIT_SYSTEMS } from './types';

describe.each([
  ['thickness', THICKNESS_LIMITS_MM.solid, '1/16 to 39 in'],
  ['thickness', THICKNESS_LIMITS_MM.sheet, '1 mil to 3/8 in'],
  ['thickness', LIMITS.framingWidthMm, '7/16 to 15 in'],
  ['thickness', LIMITS.framingSpacingMm, '2 to 118 in'],
  ['lambda', LIMITS.lambda, '0.03 to 14 R/in'],
  ['mu', LIMITS.mu, '0.0002 to 138 perm-in'],
  ['sd', LIMITS.sdM, '0.003 to 3400 perm'],
  ['density', LIMITS.density, '0.07 to 1200 lb/ft³'],
  ['elevation', LIMITS.elevationM, '−300 to 16400 ft'],
  ['temperature', LIMITS.roomTempC, '54 to 95 °F'],
  ['temperature', LIMITS.outdoorTempC, '−76 to 113 °F'],
  ['uValue', LIMITS.uValueTarget, '0.009 to 0.8 Btu/h·ft²·°F'],
  ['percentage', LIMITS.measuredRh, '20 to 90 %'],
  ['coordinate', LIMITS.lon, '−180 to 180°'],
])('%s in %j', (quantity, range, expectedUsText) => {
  test('has round limits in US units', () => {
    const { min, max } = formatRange(quantity, range, 'us', 'en');
    expect(`${min} to ${max}`.replace(/\u00a0/g, ' ')).toBe(expectedUsText);
  });

  test.each(UNIT_SYSTEMS)('accepts both limits as they are written in %s units', unitSystem => {
    const rejectedLimits = LANGUAGES.flatMap(language => {
      const { parseQuantity } = createLocalizer(language, unitSystem);
      const limits = Object.values(formatRange(quantity, range, unitSystem, language));
      return limits.filter(limit => !parseQuantity(quantity, limit, range).isValid);
    });
    expect(rejectedLimits).toEqual([]);
  });
});
