import { createLocalizer } from '../i18n/createLocalizer';
import { formatMonthRuns } from './formatMonthRuns';

test.each([
  ['en', [1], 'in January'],
  ['en', [1, 12], 'in December and January'],
  ['en', [1, 2, 3, 10, 11, 12], 'from October to March'],
  ['en', [1, 2, 7, 12], 'from December to February and in July'],
  ['en', [1, 3], 'in January and March'],
  ['en', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], 'all year'],
  ['de', [1, 2, 7, 12], 'von Dezember bis Februar und im Juli'],
  ['ro', [1, 2, 7, 12], 'din decembrie până în februarie și în iulie'],
])('in %s, %j reads %p', (language, months, expected) => {
  expect(formatMonthRuns(months, createLocalizer(language, 'metric'))).toBe(expected);
});
