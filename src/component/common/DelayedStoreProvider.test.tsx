import { screen } from '@testing-library/react-native';
import { buildLinedWall, renderLayerSheet } from '../../../test/layerSheet';
import { fillField, pressButton } from '../../../test/renderApp';

const EDITED_ROW_LABEL = /^Layer 3: .*190\smm/;

test('a covered screen shows an edit while the sheet is still open', async () => {
  await renderLayerSheet(3, buildLinedWall());
  await fillField('Thickness', '190');
  expect(await screen.findByLabelText(EDITED_ROW_LABEL, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a covered screen shows an edit as soon as the sheet closes', async () => {
  await renderLayerSheet(3, buildLinedWall());
  await fillField('Thickness', '190');
  await pressButton('Done');
  expect(screen.getByLabelText(EDITED_ROW_LABEL)).toBeOnTheScreen();
});
