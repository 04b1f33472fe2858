import { createLocalizer } from './createLocalizer';

const english = createLocalizer('en', 'metric');
const NOW = new Date(2027, 0, 10, 0, 30);

test.each([
  ['en', '4 Mar 2027'],
  ['de', '4. März 2027'],
  ['ro', '4 mar. 2027'],
])('formats a date in %s', (language, expected) => {
  expect(createLocalizer(language, 'metric').formatDate(new Date(2027, 2, 4).toISOString())).toBe(expected);
});

test.each([
  [new Date(2027, 0, 10, 0, 5), 'Today'],
  [new Date(2027, 0, 9, 23, 55), 'Yesterday'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 11, 30), '30 Dec 2026'],
])('formats %p relative to the local calendar day', (date, expected) => {
  expect(english.formatRelativeDate(date.toISOString(), NOW)).toBe(expected);
});

test.each([
  ['wide', 'octombrie'],
  ['abbreviated', 'oct'],
  ['narrow', 'O'],
])('formats a %s month name', (width, expected) => {
  expect(createLocalizer('ro', 'metric').formatMonth(10, width)).toBe(expected);
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formats the list %j', (items, expected) => {
  expect(english.formatList(items)).toBe(expected);
});

test.each(['<b>x</b>', '{{last}}', '{{head}}', '$t(units.today)', '$&'])(
  'keeps the value %p as plain text',
  name => {
    expect(english.formatList([name, name])).toBe(`${name} and ${name}`);
  },
);

test.each([
  [1, '1 strat'],
  [2, '2 straturi'],
  [20, '20 de straturi'],
])('picks the Romanian plural for %i', (count, expected) => {
  expect(createLocalizer('ro', 'metric').t('report.figure.layerCount', { count })).toBe(expected);
});

test('writes the Romanian May without a full stop', () => {
  expect(createLocalizer('ro', 'metric').formatDate(new Date(2027, 4, 4).toISOString())).toBe('4 mai 2027');
});

test.each([
  ['en', 'Mar 4, 2027'],
  ['de', '4. März 2027'],
])('formats a date in %s with US units', (language, expected) => {
  expect(createLocalizer(language, 'us').formatDate(new Date(2027, 2, 4).toISOString())).toBe(expected);
});

test('puts the month first in a date of this year with US units', () => {
  expect(createLocalizer('en', 'us').formatRelativeDate(new Date(2027, 0, 4).toISOString(), NOW)).toBe(
    'Jan 4',
  );
});
