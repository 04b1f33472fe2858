import { screen } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { pressButton } from '../../../test/renderApp';
import { findHeading, renderResult } from '../../../test/renderResult';

const INSIDE_INSULATION = buildWall({ templateId: 'insideInsulation' });
const SAFE_WALL = buildWall({ templateId: 'outsideInsulation' });
// Its fRsi is 0.77, and Berlin requires 0.78.
const NEAR_MISS_WALL = buildWall({ layers: [['solid_brick', 640, { lambdaOverride: 0.8 }]] });

test('is in view for a wall that passes', async () => {
  await renderResult(SAFE_WALL);

  expect(
    await screen.findByText(/^Passes up to \d+ % winter humidity; .* assumed at 61 %/),
  ).toBeOnTheScreen();
});

test('warns of a wall that only just passes', async () => {
  await renderResult({ ...INSIDE_INSULATION, room: { ...INSIDE_INSULATION.room, measuredRh: 0.37 } });

  expect(await findHeading('Only just passes')).toBeOnTheScreen();
});

test('is in view for a wall that only just fails, and leads to the measured humidity', async () => {
  await renderResult(NEAR_MISS_WALL);

  expect(await findHeading('Only just fails')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter a measured humidity' })).toBeOnTheScreen();
});

test('opens on demand for a wall at risk', async () => {
  await renderResult(INSIDE_INSULATION);
  await pressButton('Safety margin');

  expect(await screen.findByText('It is also at risk in a year 3 °C colder.')).toBeOnTheScreen();
});
