import { createLocalizer } from '../i18n/createLocalizer';
import { describeWallNames } from './describeWallNames';

const localizer = createLocalizer('en', 'metric');

test('up to four walls are all named', () => {
  expect(describeWallNames(['A', 'B', 'C', 'D'], localizer)).toBe('“A”, “B”, “C” and “D”');
});

test('a longer list names three walls and counts the rest', () => {
  expect(describeWallNames(['A', 'B', 'C', 'D', 'E'], localizer)).toBe('“A”, “B”, “C” and 2 more');
});
