import { buildWall } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import type { Wall } from '../wall/types';
import { selectEditedWall } from './editor';
import { openNewWall } from './newWall';
import { saveWall } from './walls';

async function openWallAfter(walls: Wall[], countryCode: string | null = 'DE') {
  const { store } = createTestStore({ getDeviceLocale: () => ({ languageCodes: ['en'], countryCode }) });
  await Promise.all(walls.map(wall => store.dispatch(saveWall(wall))));
  store.dispatch(openNewWall('New'));
  return selectEditedWall(store.getState());
}

const OLDER_WALL = buildWall({ cityId: 'ro-brasov', updatedAt: '2026-01-01T00:00:00.000Z' });
const NEWER_WALL = buildWall({ cityId: 'de-munich', updatedAt: '2026-02-01T00:00:00.000Z' });

test("assumes the largest city of the device's country for the first wall", async () => {
  const { location } = await openWallAfter([], 'RO');
  expect(location).toMatchObject({ cityId: 'ro-bucharest', isConfirmed: false });
});

test('assumes Berlin on a device without a country', async () => {
  expect((await openWallAfter([], null)).location.cityId).toBe('de-berlin');
});

test('takes the location of the most recently updated wall', async () => {
  expect((await openWallAfter([NEWER_WALL, OLDER_WALL])).location).toEqual(NEWER_WALL.location);
});

test('prefers an older confirmed location to a newer assumed one', async () => {
  const assumedWall = { ...NEWER_WALL, location: { ...NEWER_WALL.location, isConfirmed: false } };
  expect((await openWallAfter([assumedWall, OLDER_WALL])).location).toEqual(OLDER_WALL.location);
});

test("does not take the previous wall's own climate figures", async () => {
  const wall = await openWallAfter([{ ...NEWER_WALL, climateOverride: OLDER_WALL.location.monthly }]);
  expect(wall.climateOverride).toBeUndefined();
});
