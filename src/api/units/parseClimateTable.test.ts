import { createLocalizer } from '../i18n/createLocalizer';
import { parseClimateTable } from './parseClimateTable';

const metric = createLocalizer('en', 'metric');
const us = createLocalizer('en', 'us');

const TEMPS = [-3.5, -1.2, 3, 8.9, 13.9, 17.3, 19, 18.5, 13.7, 8.5, 3.4, -1.8];
const HUMIDITIES = [86, 82, 76, 71, 72, 74, 73, 74, 78, 81, 85, 88];
const FAHRENHEIT = TEMPS.map(tempC => (tempC * 1.8 + 32).toFixed(2));
const COMMA_TEMPS = TEMPS.map(tempC => String(tempC).replace('.', ','));
const NUMBERS = TEMPS.map((_, index) => index + 1);
const NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const GERMAN_NAMES =
  'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(' ');
const ROMANIAN_NAMES = 'ian. feb. mar. apr. mai iun. iul. aug. sept. oct. noi. dec.'.split(' ');

const EXPECTED = {
  isValid: true,
  monthly: TEMPS.map((tempC, index) => ({
    month: index + 1,
    tempC: expect.closeTo(tempC, 6),
    rh: expect.closeTo(HUMIDITIES[index] / 100, 6),
  })),
};

function joinRows(series, delimiter = '\t', lineEnd = '\n') {
  return series.map(cells => cells.join(delimiter)).join(lineEnd);
}

function joinColumns(series, delimiter, lineEnd) {
  const lines = series[0].map((_, index) => series.map(cells => cells[index]));
  return joinRows(lines, delimiter, lineEnd);
}

function replaceAt(values, index, value) {
  return values.map((other, otherIndex) => (otherIndex === index ? value : other));
}

function startInOctober(values) {
  return [...values.slice(9), ...values.slice(0, 9)];
}

describe.each([
  ['rows', joinRows],
  ['columns', joinColumns],
])('as %s', (_, join) => {
  test.each([
    ['tabs', join([TEMPS, HUMIDITIES])],
    ['semicolons and decimal commas', join([COMMA_TEMPS, HUMIDITIES], ';')],
    ['spaces and decimal commas', join([COMMA_TEMPS, HUMIDITIES], '  ')],
    ['commas', join([TEMPS, HUMIDITIES], ',')],
    ['quoted decimal commas', join([COMMA_TEMPS.map(text => `"${text}"`), HUMIDITIES], ',')],
    ['CRLF and blank lines', `\ufeff\r\n${join([TEMPS, HUMIDITIES], '\t', '\r\n\r\n')}\r\n`],
    ['unit signs', join([TEMPS.map(value => `${value} °C`), HUMIDITIES.map(value => `${value} %`)], ' ')],
    ['month numbers', join([NUMBERS, TEMPS, HUMIDITIES])],
    ['German month names', join([GERMAN_NAMES, COMMA_TEMPS, HUMIDITIES], ' ')],
    ['Romanian month names', join([ROMANIAN_NAMES, COMMA_TEMPS, HUMIDITIES])],
    ['a year from October', join([NAMES, TEMPS, HUMIDITIES].map(startInOctober))],
    ['a title', `Brașov 1991–2020\n${join([NAMES, TEMPS, HUMIDITIES])}`],
    ['fractions as humidity', join([TEMPS, HUMIDITIES.map(value => value / 100)])],
    [
      'an annual mean',
      join([
        [...TEMPS, 8.3],
        [...HUMIDITIES, 78],
      ]),
    ],
    [
      'labels and an annual mean',
      join([
        ['Month', ...NAMES, 'Year'],
        ['Mean temperature (°C)', ...TEMPS, 8.3],
        ['RH (%)', ...HUMIDITIES, 78],
      ]),
    ],
    [
      'labels between spaces',
      join(
        [
          ['Mean temperature', ...TEMPS],
          ['Relative humidity', ...HUMIDITIES],
        ],
        ' ',
      ),
    ],
    [
      'humidity first by its label',
      join([
        ['Luftfeuchte', ...HUMIDITIES],
        ['Temperatur', ...TEMPS],
      ]),
    ],
    ['humidity first by its sign', join([HUMIDITIES.map(value => `${value}%`), TEMPS])],
    [
      '°F in the label',
      join([
        ['°F', ...FAHRENHEIT],
        ['%', ...HUMIDITIES],
      ]),
    ],
  ])('reads %s', (__, text) => {
    expect(parseClimateTable(text, metric)).toEqual(EXPECTED);
  });

  test('reads bare temperatures as °F in US units', () => {
    expect(parseClimateTable(join([FAHRENHEIT, HUMIDITIES]), us)).toEqual(EXPECTED);
  });

  test('reads temperatures labelled °C as such in US units', () => {
    expect(
      parseClimateTable(
        join([
          ['T °C', ...TEMPS],
          ['RH', ...HUMIDITIES],
        ]),
        us,
      ),
    ).toEqual(EXPECTED);
  });

  test.each([
    ['a word', [replaceAt(TEMPS, 2, 'n/a'), HUMIDITIES], 'March, temperature “n/a”: This is not a number.'],
    ['an empty cell', [replaceAt(TEMPS, 2, ''), HUMIDITIES], 'March, temperature “”: Enter a value'],
    ['a value out of range', [TEMPS, replaceAt(HUMIDITIES, 6, 173)], 'July, humidity “173”: Out of range.'],
    ['unlabelled humidity first', [HUMIDITIES, TEMPS], 'January, temperature “86”: Out of range.'],
    ['eleven months', [TEMPS.slice(1), HUMIDITIES.slice(1)], 'Found 11 months'],
    [
      'an annual mean first',
      [
        [8.3, ...TEMPS],
        [78, ...HUMIDITIES],
      ],
      'Found 13 months',
    ],
    ['a third series', [TEMPS, TEMPS, HUMIDITIES], 'Found 3 rows or columns'],
    ['one series', [TEMPS], 'Paste twelve temperatures and twelve humidities'],
    ['a repeated month', [replaceAt(NAMES, 1, 'Jan'), TEMPS, HUMIDITIES], 'must appear once'],
  ])('rejects %s', (__, series, expected) => {
    expect(parseClimateTable(join(series), metric)).toEqual({
      isValid: false,
      message: expect.stringContaining(expected),
    });
  });
});

test.each(['', 'no figures here', '1\t'.repeat(50_000)])('rejects text without a table (%#)', text => {
  expect(parseClimateTable(text, metric)).toEqual({
    isValid: false,
    message: expect.stringContaining('Paste twelve'),
  });
});
