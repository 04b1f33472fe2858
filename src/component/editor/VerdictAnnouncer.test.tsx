import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildWall } from '../../../test/builders';
import { fillField, pressButton, renderEditor } from '../../../test/renderApp';

function getAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  return [...announceForAccessibility.mock.calls, ...announceForAccessibilityWithOptions.mock.calls].map(
    ([message]) => message,
  );
}

test('announces the verdict once when an edit changes it, and not on opening', async () => {
  await renderEditor(buildWall({ templateId: 'outsideInsulation' }));
  await pressButton(/^Room: /);
  await screen.findByLabelText('Measured humidity');
  expect(getAnnouncements()).toEqual([]);

  await fillField('Measured humidity', '90');

  await waitFor(() => expect(getAnnouncements()).toEqual(['Result: At risk']));
});
