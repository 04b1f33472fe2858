import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { runSearch } from '../calculation';
import { createLocalizer } from '../i18n/createLocalizer';
import { describeFix } from '../report';
import { getAssessment } from './assessment';
import { searchFixFindings } from './fixFindings';

test.each([
  ['metric', 'Add 20\u00a0mm of mineral wool outside'],
  ['us', 'Add 0.5\u00a0in of mineral wool outside'],
])('proposes a thickness that is round in %s units', (unitSystem, expectedTitle) => {
  const assessment = getAssessment(buildWall({ templateId: 'oldBrick' }), BUILT_IN_CATALOG);
  const { fixes } = runSearch(searchFixFindings(assessment, unitSystem));

  expect(
    describeFix(fixes[0], assessment.input.layers, BUILT_IN_CATALOG, createLocalizer('en', unitSystem)).title,
  ).toBe(expectedTitle);
});
