import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildWall } from '../../../test/builders';
import { createDeferred } from '../../../test/createDeferred';
import { fillField, pressButton, renderApp, renderEditor } from '../../../test/renderApp';

const wall = buildWall({ name: 'North/east "wall"', templateId: 'oldBrick' });

// On a cold cache, Babel takes longer to transform jsPDF than a query waits.
beforeAll(() => import('jspdf'));

async function openPdfScreen(options?: Parameters<typeof renderEditor>[1]) {
  const app = await renderEditor(wall, options);
  await pressButton(/^Result/);
  await pressButton('Share as PDF');
  await screen.findByRole('button', { name: 'Share PDF' });
  return app;
}

async function sharePdf() {
  await pressButton('Share PDF');
  await screen.findByRole('button', { name: 'Share PDF' });
}

test('shares a PDF under a safe file name', async () => {
  const { services } = await openPdfScreen();
  await sharePdf();
  expect(services.shareFile).toHaveBeenCalledWith({
    name: 'North-east wall.pdf',
    mimeType: 'application/pdf',
    encoding: 'base64',
    content: expect.stringMatching(`^${Buffer.from('%PDF-1').toString('base64')}`),
  });
});

test('shares the comparison of the compared walls', async () => {
  const walls = ['Before', 'After'].map(name => buildWall({ name, templateId: 'oldBrick' }));
  const { services } = await renderApp({ walls });
  await pressButton('Compare walls');
  for (const { name } of walls) {
    fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(`^${name}`) }));
  }
  await pressButton('Compare two walls');
  await pressButton('Share as PDF');
  await sharePdf();
  expect(services.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Comparison - Before.pdf' }),
  );
});

test('names Letter paper in US units', async () => {
  await openPdfScreen({ settings: { unitSystem: 'us' } });
  expect(screen.getByText(/^Letter paper/)).toBeOnTheScreen();
});

test('remembers the author after a restart', async () => {
  const { restartApp } = await openPdfScreen();
  await fillField('Prepared by', 'Energy office');
  await sharePdf();
  await restartApp();
  fireEvent.press(await screen.findByText(wall.name));
  await pressButton(/^Result/);
  await pressButton('Share as PDF');
  expect(await screen.findByLabelText('Prepared by')).toHaveDisplayValue('Energy office');
});

test('still shares when the author cannot be remembered', async () => {
  const { services } = await openPdfScreen();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));
  await sharePdf();
  expect(screen.getByText('The author could not be remembered.')).toBeOnTheScreen();
  expect(services.shareFile).toHaveBeenCalled();
});

test('shares once on a double tap', async () => {
  const { services } = await openPdfScreen();
  await pressButton('Share PDF');
  fireEvent.press(screen.getByRole('button', { name: 'Creating the PDF…' }));
  await screen.findByRole('button', { name: 'Share PDF' });
  expect(services.shareFile).toHaveBeenCalledTimes(1);
});

test('shares nothing after the screen was left', async () => {
  const { services } = await openPdfScreen();
  const font = createDeferred<string>();
  const fontContent = await services.readFontBase64('Inter-Regular.ttf');
  jest.spyOn(services, 'readFontBase64').mockReturnValue(font.promise);
  await pressButton('Share PDF');
  await pressButton('Back');
  await act(async () => font.resolve(fontContent));
  expect(services.shareFile).not.toHaveBeenCalled();
});

test('reports a failure', async () => {
  await openPdfScreen({ services: { shareFile: () => Promise.reject(new Error('Disk full')) } });
  await pressButton('Share PDF');
  expect(await screen.findByText('The PDF could not be shared')).toBeOnTheScreen();
});

test('keeps the typed text after a failure', async () => {
  await openPdfScreen({ services: { shareFile: () => Promise.reject(new Error('Disk full')) } });
  await fillField('Project', 'Old mill');
  await pressButton('Share PDF');
  await pressButton('OK');
  expect(screen.getByLabelText('Project')).toHaveDisplayValue('Old mill');
});

test('takes a cancelled share sheet as no error', async () => {
  await openPdfScreen({ services: { shareFile: async () => 'cancelled' } });
  await sharePdf();
  expect(screen.queryByText('The PDF could not be shared')).toBeNull();
});

test('keeps the client for the next report', async () => {
  await openPdfScreen();
  await fillField('Client', 'City council');
  await pressButton('Back');
  await pressButton('Share as PDF');
  expect(await screen.findByLabelText('Client')).toHaveDisplayValue('City council');
});
