import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { createLocalizer } from '../i18n/createLocalizer';
import { getAssessment } from '../wall/assessment';
import { describeNote, describeNotes, describeTerm } from './describeNote';

const us = createLocalizer('en', 'us');

test.each([
  ['waterRunOff', '0.66\u00a0oz/ft²'],
  ['airConditioned', '75\u00a0°F'],
])('gives the figure of the note %s in the user’s units', (code, expected) => {
  expect(describeNote(code, us)).toContain(expected);
});

test('explains permeance in place of sd in US units', () => {
  expect(describeTerm('sd', us)).toMatch(/^Permeance/);
});

test('names the capillary-active layer and the next step in a caution', () => {
  const wall = buildWall({
    layers: [
      ['calcium_silicate', 50],
      ['solid_brick', 380],
    ],
  });
  const [caution] = describeNotes(getAssessment(wall, BUILT_IN_CATALOG), BUILT_IN_CATALOG, us).cautions;

  expect(caution).toMatch(/^The calcium silicate board is capillary-active.*hygrothermal simulation/);
});
