import fc from 'fast-check';
import { createLocalizer } from '../i18n/createLocalizer';
import { LANGUAGES } from '../i18n/language';
import { LIMITS, THICKNESS_LIMITS_MM } from '../wall/limits';
import { UNIT_SYSTEMS } from './types';

const metric = createLocalizer('en', 'metric');
const us = createLocalizer('en', 'us');
const localizers = LANGUAGES.flatMap(language =>
  UNIT_SYSTEMS.map(system => createLocalizer(language, system)),
);
const THICKNESS = THICKNESS_LIMITS_MM.solid;
const RESISTANCE = { min: 0.01, max: 20 };

function matchValidResult(value) {
  return { isValid: true, value: expect.closeTo(value, 3) };
}

function matchInvalidResult(text) {
  return { isValid: false, message: expect.stringContaining(text) };
}

describe.each(LANGUAGES)('numbers as people type them, in %s', language => {
  test.each([
    ['lambda', '0,035', LIMITS.lambda, 0.035],
    ['lambda', '0.035', LIMITS.lambda, 0.035],
    ['lambda', '.035', LIMITS.lambda, 0.035],
    ['lambda', '0,035 W/(m·K)', LIMITS.lambda, 0.035],
    ['thickness', ' 12,5 ', THICKNESS, 12.5],
    ['thickness', '12.', THICKNESS, 12],
    ['sd', '1 500', LIMITS.sdM, 1500],
    ['sd', '1\u202f500', LIMITS.sdM, 1500],
    ['sd', '1.234,5', LIMITS.sdM, 1234.5],
    ['mu', '1.000.000', LIMITS.mu, 1_000_000],
    ['mu', '1,000,000', LIMITS.mu, 1_000_000],
    ['thickness', '5 1/2', THICKNESS, 139.7],
    ['thickness', '5-1/2', THICKNESS, 139.7],
    ['thickness', '5 1/2 in', THICKNESS, 139.7],
    ['thickness', '5½', THICKNESS, 139.7],
    ['thickness', '7/16', THICKNESS, 11.1125],
    ['thickness', '24 cm', THICKNESS, 240],
    ['thickness', '240mm', THICKNESS, 240],
    ['thickness', '3.5"', THICKNESS, 88.9],
    ['thickness', '3.5”', THICKNESS, 88.9],
    ['thickness', '3,5″', THICKNESS, 88.9],
    ['thickness', '6 mil', THICKNESS_LIMITS_MM.sheet, 0.1524],
    ['temperature', '−3', LIMITS.outdoorTempC, -3],
    ['temperature', '–3', LIMITS.outdoorTempC, -3],
    ['temperature', '20 °C', LIMITS.roomTempC, 20],
    ['temperature', '68°F', LIMITS.roomTempC, 20],
    ['percentage', '61 %', LIMITS.measuredRh, 0.61],
    ['density', '50 kg/m3', LIMITS.density, 50],
    ['coordinate', '45,654', LIMITS.lat, 45.654],
    ['coordinate', '45°39′N', LIMITS.lat, 45.65],
    ['coordinate', '73.5 W', LIMITS.lon, -73.5],
    ['coordinate', '3,7° V', LIMITS.lon, -3.7],
    ['coordinate', '13,4 O', LIMITS.lon, 13.4],
  ])('reads %s %p', (quantity, text, range, expected) => {
    expect(createLocalizer(language, 'metric').parseQuantity(quantity, text, range)).toEqual(
      matchValidResult(expected),
    );
  });
});

describe('US units', () => {
  test.each([
    ['thickness', '3.5', THICKNESS, 88.9],
    ['thickness', '1.125', THICKNESS, 28.575],
    ['thickness', '24 cm', THICKNESS, 240],
    ['temperature', '68°', LIMITS.roomTempC, 20],
    ['resistance', 'R-21', RESISTANCE, 3.698],
    ['lambda', 'R-3.6', LIMITS.lambda, 0.04],
    ['sd', '1 perm', LIMITS.sdM, 3.496],
    ['mu', '13.76', LIMITS.mu, 10.002],
  ])('reads %s %p', (quantity, text, range, expected) => {
    expect(us.parseQuantity(quantity, text, range)).toEqual(matchValidResult(expected));
  });

  test('stores a converted value without floating-point noise', () => {
    expect(us.parseQuantity('thickness', '3.5', THICKNESS)).toEqual({ isValid: true, value: 88.9 });
  });

  test('states the range of a reciprocal quantity in ascending order', () => {
    expect(us.parseQuantity('lambda', '21', LIMITS.lambda)).toEqual(
      matchInvalidResult('from 0.03 to 14\u00a0R/in'),
    );
  });

  test('rejects 0 perm, which is an infinite sd', () => {
    expect(us.parseQuantity('sd', '0', LIMITS.sdM)).toEqual(matchInvalidResult('Out of range'));
  });
});

describe('rejected text', () => {
  test.each([
    ['', 'Enter a value from 1 to 1000\u00a0mm.'],
    ['abc', 'not a number'],
    ['1,2,3', 'not a number'],
    ['Infinity', 'not a number'],
    ['1/0', 'not a number'],
    ['12 5', 'not a number'],
    ['12 kg', 'unit'],
    ['1001', 'Out of range'],
    ['-5', 'Out of range'],
    ['0.0999 cm', 'Out of range'],
  ])('names the cause for the thickness %p', (text, expected) => {
    expect(metric.parseQuantity('thickness', text, THICKNESS)).toEqual(matchInvalidResult(expected));
  });

  test.each(['1,500', '1.500'])('asks about %p when both readings are in range', text => {
    expect(metric.parseQuantity('sd', text, LIMITS.sdM)).toEqual({
      isValid: false,
      message: 'Do you mean 1.5\u00a0m or 1500\u00a0m? Type “1.5” or “1500”.',
    });
  });

  test.each([
    ['mu', LIMITS.mu, 'from 1 to 1,000,000.'],
    ['coordinate', LIMITS.lat, 'from −90 to 90°.'],
  ])('formats the limits of %s for reading', (quantity, range, expected) => {
    expect(metric.parseQuantity(quantity, '', range)).toEqual(matchInvalidResult(expected));
  });

  test('suggests a spelling that is not ambiguous again', () => {
    expect(metric.parseQuantity('sd', '1,125', LIMITS.sdM)).toEqual(matchInvalidResult('“1.1250” or “1125”'));
  });

  test('rejects a longitude in the latitude field', () => {
    expect(metric.parseQuantity('coordinate', '25.6 E', LIMITS.lat)).toEqual(
      matchInvalidResult('This is a longitude'),
    );
  });
});

describe.each([
  ['thickness', THICKNESS],
  ['thickness', THICKNESS_LIMITS_MM.sheet],
  ['temperature', LIMITS.outdoorTempC],
  ['elevation', LIMITS.elevationM],
  ['uValue', LIMITS.uValueTarget],
  ['lambda', LIMITS.lambda],
  ['mu', LIMITS.mu],
  ['sd', LIMITS.sdM],
  ['density', LIMITS.density],
  ['percentage', LIMITS.measuredRh],
  ['coordinate', LIMITS.lon],
])('%s in %j', (quantity, range) => {
  const anyValue = fc.oneof(
    fc.constantFrom(range.min, range.max),
    fc.double({ ...range, noNaN: true }),
    fc.integer({ min: Math.ceil(range.min * 1000), max: range.max * 1000 }).map(value => value / 1000),
  );

  function assertProperty(predicate) {
    fc.assert(fc.property(fc.constantFrom(...localizers), anyValue, predicate), {
      seed: 13788,
      numRuns: 300,
    });
  }

  test('converts to the display unit and back', () => {
    assertProperty(({ toDisplayValue, fromDisplayValue }, value) => {
      const tolerance = quantity === 'sd' ? 0.001 : 1e-6;
      const restored = fromDisplayValue(quantity, toDisplayValue(quantity, value));
      expect(Math.abs(restored - value)).toBeLessThanOrEqual(tolerance + 1e-12);
    });
  });

  test('reads its own input text as a value in range', () => {
    assertProperty(({ formatInput, parseQuantity }, value) => {
      const parsed = parseQuantity(quantity, formatInput(quantity, value), range);
      expect(parsed.isValid && parsed.value >= range.min && parsed.value <= range.max).toBe(true);
    });
  });

  test('reads its own input text as the value, within its precision', () => {
    assertProperty(({ formatInput, parseQuantity }, value) => {
      const absoluteTolerance =
        { elevation: 0.5, temperature: 0.05, density: 0.5, sd: 0.001 }[quantity] ?? 1e-4;
      const parsed = parseQuantity(quantity, formatInput(quantity, value), range);
      expect(Math.abs(parsed.value - value)).toBeLessThanOrEqual(absoluteTolerance + Math.abs(value) * 0.1);
    });
  });
});
