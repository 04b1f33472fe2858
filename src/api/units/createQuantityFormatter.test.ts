import { createLocalizer } from '../i18n/createLocalizer';

const metric = createLocalizer('en', 'metric');
const us = createLocalizer('en', 'us');
const german = createLocalizer('de', 'metric');

describe('formatQuantity', () => {
  test.each([
    ['thickness', 12.5, '12.5 mm'],
    ['thickness', 0.15, '0.15 mm'],
    ['thickness', 80, '80 mm'],
    ['uValue', 0.3312, '0.33 W/m²K'],
    ['uValue', 0.2, '0.20 W/m²K'],
    ['lambda', 0.035, '0.035 W/mK'],
    ['lambda', 0.8, '0.8 W/mK'],
    ['mu', 1_000_000, '1,000,000'],
    ['water', 5830.2, '5,830 g/m²'],
    ['temperature', -3.04, '−3 °C'],
    ['percentage', 0.614, '61 %'],
    ['coordinate', 45.654, '45.65°'],
  ])('shows metric %s %p as %p', (quantity, value, expected) => {
    expect(metric.formatQuantity(quantity, value)).toBe(expected.replace(' ', '\u00a0'));
  });

  test.each([
    ['thickness', 88.9, '3.5 in'],
    ['thickness', 11.1125, '0.4375 in'],
    ['thickness', 15.875, '0.625 in'],
    ['thickness', 80, '3.15 in'],
    ['temperature', 20, '68 °F'],
    ['temperatureDifference', 5, '9 °F'],
    ['elevation', 304.8, '1,000 ft'],
    ['uValue', 0.33, '0.058 Btu/h·ft²·°F'],
    ['lambda', 0.04, '3.61 R/in'],
    ['mu', 1, '138 perm-in'],
    ['sd', 3.5, '1 perm'],
    ['density', 1602, '100 lb/ft³'],
    ['water', 500, '1.64 oz/ft²'],
    ['heatLoss', 100, '32 kBtu/ft²'],
  ])('shows US %s %p as %p', (quantity, value, expected) => {
    expect(us.formatQuantity(quantity, value)).toBe(expected.replace(' ', '\u00a0'));
  });

  test.each([
    [metric, 'less than 1\u00a0g/m²'],
    [us, 'less than 0.0033\u00a0oz/ft²'],
  ])('words a trace of water (%#)', (localizer, expected) => {
    expect(localizer.formatQuantity('water', 0.2)).toBe(expected);
  });
});

describe('formatValue', () => {
  test.each(['de', 'ro'])('uses a decimal comma and a grouping point in %s', language => {
    expect(createLocalizer(language, 'metric').formatValue('thickness', 1234.5)).toBe('1.234,5');
  });

  test('does not round a small value to zero', () => {
    expect(us.formatValue('thickness', 0.01)).toBe('0.00039');
  });

  test('shows no minus on a temperature that rounds to zero', () => {
    expect(metric.formatValue('temperature', -0.02)).toBe('0');
  });

  test('gives sd 0 the permeance of the sd that it is calculated with', () => {
    expect(us.formatValue('sd', 0)).toBe(us.formatValue('sd', 0.001));
  });

  test('pads to fixed decimals', () => {
    expect(metric.formatValue('temperature', 20, 1)).toBe('20.0');
  });
});

describe('formatInput', () => {
  test('does not group', () => {
    expect(german.formatInput('sd', 1500)).toBe('1500');
  });

  test('keeps a typed fraction of an inch unrounded', () => {
    expect(us.formatInput('thickness', 11.1125)).toBe('0.4375');
  });

  test('pads three decimals, which could be read as a group', () => {
    expect(metric.formatInput('sd', 1.125)).toBe('1.1250');
  });

  test('keeps four decimals of a coordinate', () => {
    expect(german.formatInput('coordinate', -3.703791)).toBe('-3,7038');
  });
});

test('formatResistance uses the US notation in US units', () => {
  expect(us.formatResistance(3.698)).toBe('R-21');
});
