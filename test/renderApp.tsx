import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { CustomMaterial } from '../src/api/material/types';
import type { Services } from '../src/api/services';
import { openRepositories } from '../src/api/storage/openRepositories';
import { type Settings, writeSettings } from '../src/api/storage/settings';
import type { Repositories } from '../src/api/storage/types';
import type { Wall } from '../src/api/wall/types';
import { App } from '../src/App';
import { createTestServices } from './createTestServices';
import { createSqlJsDriver } from './sqlJsDriver';

type Options = {
  walls?: Wall[];
  materials?: CustomMaterial[];
  settings?: Partial<Settings>;
  services?: Partial<Services>;
  windowWidth?: number;
};

async function mountApp(services: Services) {
  // Autosave and searches run on real timers, as on a phone, so their updates lie outside any act() call.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={services} />);
  // A failed assertion on an element would print the whole tree at each poll.
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
}

/** Renders the whole app on a real SQLite database, and waits until the splash has gone. */
export async function renderApp({
  walls = [],
  materials = [],
  settings = {},
  windowWidth = 390,
  ...options
}: Options = {}) {
  const dimensions = { width: windowWidth, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });

  const driver = await createSqlJsDriver();
  const repositories = await openRepositories(driver);
  await repositories.insertRecords({ walls, materials });
  const services = createTestServices(repositories, options.services);
  await writeSettings(services.keyValueStore, settings);
  await mountApp(services);

  return {
    driver,
    repositories,
    services,
    /** Discards all memory and starts again on the same storage, like a force-quit. */
    async restartApp() {
      screen.unmount();
      await mountApp(services);
    },
  };
}

/** Renders the app with `wall` stored, and opens it in the editor. */
export async function renderEditor(wall: Wall, options: Options = {}) {
  const app = await renderApp({ ...options, walls: [wall, ...(options.walls ?? [])] });
  fireEvent.press(await screen.findByText(wall.name));
  return app;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Types `text` into the field with this label, then leaves the field. */
export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
}

export async function readStoredWalls(repositories: Repositories) {
  return (await repositories.listWalls({ limit: 1000, cursor: null })).walls;
}
