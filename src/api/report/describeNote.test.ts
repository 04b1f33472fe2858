import { createLocalizer } from '../i18n/createLocalizer';
import { describeNote, describeTerm } from './describeNote';

const us = createLocalizer('en', 'us');

test.each([
  ['waterRunOff', '0.66\u00a0oz/ft²'],
  ['airConditioned', '75.2\u00a0°F'],
])('gives the figure of the note %s in the user’s units', (code, expected) => {
  expect(describeNote(code, us)).toContain(expected);
});

test('explains permeance in place of sd in US units', () => {
  expect(describeTerm('sd', us)).toMatch(/^Permeance/);
});
