import { screen, waitFor, within } from '@testing-library/react-native';
import type { Repositories } from '../src/api/storage/types';
import type { Layer } from '../src/api/wall/types';
import { buildWall } from './builders';
import { fillField, pressButton, readStoredWalls, renderEditor } from './renderApp';

/** Acceptable in Berlin with U 0.33. Layer 2 is the retarder and layer 3 is 80 mm of stone wool. */
export function buildLinedWall(woolExtras: Partial<Layer> = {}) {
  return buildWall({
    layers: [
      ['gypsum_board'],
      ['vapour_retarder', 0.2, { sdOverride: 2 }],
      ['stone_wool', 80, woolExtras],
      ['lime_plaster', 15],
      ['solid_brick', 380],
      ['lime_plaster', 20],
    ],
  });
}

/** Renders the editor and opens the sheet of a layer, counted from 1. */
export async function renderLayerSheet(
  layerNumber: number,
  ...editorArguments: Parameters<typeof renderEditor>
) {
  const app = await renderEditor(...editorArguments);
  await pressButton(new RegExp(`^Layer ${layerNumber}:`));
  await screen.findByText(/^Layer \d+ of/);
  return app;
}

export function withinFooter() {
  return within(screen.getByRole('status', { name: /U \d/ }));
}

/** Searches the open material choice, and presses the row whose name starts with `name`. */
export async function chooseMaterial(name: string) {
  await fillField('Search materials', name);
  await pressButton(new RegExp(`^${name}`));
}

/** Waits for the autosave, until the stored layers satisfy `assertLayers`. */
export async function waitForStoredLayers(
  repositories: Repositories,
  assertLayers: (layers: Layer[]) => void,
) {
  await waitFor(async () => assertLayers((await readStoredWalls(repositories))[0].layers));
}
