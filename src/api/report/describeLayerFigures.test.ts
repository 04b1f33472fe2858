import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { createLocalizer } from '../i18n/createLocalizer';
import { LANGUAGES } from '../i18n/language';
import { describeFraming, describeLayerFigures } from './describeLayerFigures';

test.each([
  ['metric', ['stone_wool'], 'λ 0.035 · μ 1'],
  ['metric', ['stone_wool', 80, { lambdaOverride: 0.032, sdOverride: 2 }], 'λ 0.032 · sd 2 m'],
  [
    'metric',
    ['stone_wool', 80, { framing: { areaFraction: 0.15, lambda: 0.13 } }],
    'λ 0.035 · μ 1 · 15 % timber',
  ],
  ['metric', ['vapour_retarder'], 'sd 5 m'],
  ['metric', ['air_unventilated'], 'Still air'],
  ['us', ['stone_wool'], 'R-4.12/in · 138 perm-in'],
  ['us', ['vapour_retarder'], '0.7 perm'],
])('in %s units, %j reads %p', (unitSystem, layerOptions, expected) => {
  const [layer] = buildWall({ layers: [layerOptions] }).layers;
  const figures = describeLayerFigures(layer, BUILT_IN_CATALOG, createLocalizer('en', unitSystem));
  expect(figures.replace(/\u00a0/g, ' ')).toBe(expected);
});

test.each(LANGUAGES)('words the timber fraction without a breaking space in %s', language => {
  expect(describeFraming(0.15, createLocalizer(language, 'metric'))).toMatch(/^15\u00a0%\u00a0\w+$/);
});
