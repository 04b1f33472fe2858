import { screen, waitFor } from '@testing-library/react-native';
import type { Wall } from '../src/api/wall/types';
import { pressButton, renderEditor } from './renderApp';

/** Waits until the fixes, the safety margin and the target insulation have been found. */
export async function waitForSearches() {
  // A failed assertion on an element prints its whole fiber tree at each poll, which starves the search.
  await waitFor(() => expect(screen.queryAllByText(/^(Looking for|Checking more)/).length).toBe(0));
}

/** Renders the app with `wall` stored, and opens its result. */
export async function renderResult(wall: Wall, options?: Parameters<typeof renderEditor>[1]) {
  const app = await renderEditor(wall, options);
  await pressButton(/^Result: /);
  await waitForSearches();
  return app;
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}
