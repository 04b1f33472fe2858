import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { runSearch, searchSafetyMargin } from '../calculation';
import { createLocalizer } from '../i18n/createLocalizer';
import { getAssessment } from '../wall/assessment';
import { describeSafetyMargin } from './describeSafetyMargin';

function describeWall(templateId, { cityId = 'de-berlin', room = {}, unitSystem = 'metric' } = {}) {
  const wall = buildWall({ templateId, cityId });
  const assessment = getAssessment({ ...wall, room: { ...wall.room, ...room } }, BUILT_IN_CATALOG);
  const margin = runSearch(searchSafetyMargin(assessment.input));
  return describeSafetyMargin(margin, assessment, createLocalizer('en', unitSystem));
}

test('calls a measured humidity measured', () => {
  expect(describeWall('outsideInsulation', { room: { measuredRh: 0.5 } }).humidity).toMatch(
    /measured at 50\s%/,
  );
});

test('calls a measured humidity assumed once the calculation has raised it', () => {
  const room = { measuredRh: 0.2 };

  expect(describeWall('outsideInsulation', { room }).humidity).toMatch(/assumed at 2[1-9]\s%/);
});

test('gives the seasonal range where one humidity would contradict the verdict', () => {
  const options = { cityId: 'ru-saint-petersburg', room: { typeId: 'store' } };

  expect(describeWall('insideInsulation', options).humidity).toMatch(/constant .* vary from/);
});

test('says when drier air does not help', () => {
  expect(describeWall('timberFrame', { cityId: 'us-houston' }).humidity).toMatch(/would not make it pass/);
});

test('states no humidity limit without a heating season', () => {
  expect(describeWall('outsideInsulation', { cityId: 'us-miami' }).humidity).toBeNull();
});

test('names the verdict of the colder year when it differs', () => {
  expect(describeWall('insideInsulation', { room: { measuredRh: 0.37 } }).colderYear).toMatch(
    /would be “At risk”/,
  );
});

test('converts the temperature difference to US units', () => {
  expect(describeWall('outsideInsulation', { unitSystem: 'us' }).colderYear).toMatch(
    /holds in a year 5\s°F colder/,
  );
});

test('says that summer is left out in a climate with a cooling season', () => {
  expect(describeWall('outsideInsulation', { cityId: 'us-houston' }).summer).toMatch(/summer/i);
});

test('says nothing of summer in a climate without a cooling season', () => {
  expect(describeWall('outsideInsulation').summer).toBeNull();
});
