import { buildWall } from '../../../test/builders';
import { createPickedFile } from '../../../test/fixtures/pickedFile';
import { readFixture } from '../../../test/fixtures/readFixture';
import { VERSION_1_RECORDS } from '../../../test/fixtures/version1Records';
import { MAX_BACKUP_BYTES, MAX_BACKUP_WALL_COUNT } from './format';
import { parseBackup } from './parseBackup';

const fixtureText = readFixture('backup-v1.json').toString();
const fixture = JSON.parse(fixtureText);
const [roof] = fixture.walls;

const parseText = (text: string) => parseBackup(createPickedFile(text));
const editFixture = (overrides: object) => JSON.stringify({ ...fixture, ...overrides });

function reverseKeys(_key: string, value: object) {
  return value.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('opens a version 1 backup whole', async () => {
  expect(await parseText(fixtureText)).toStrictEqual(VERSION_1_RECORDS);
});

test.each([
  ['a byte-order mark', `\uFEFF${fixtureText}`],
  ['tabs and CRLF', JSON.stringify(fixture, null, '\t').replaceAll('\n', '\r\n')],
  ['a date with a UTC offset', fixtureText.replace('2026-03-09T10:30:00.000Z', '2026-03-09T12:30:00+02:00')],
  ['another key order', JSON.stringify(fixture, reverseKeys)],
  [
    'a stored verdict',
    editFixture({ walls: fixture.walls.map((wall: object) => ({ ...wall, verdict: 'Safe' })) }),
  ],
])('reads the same records from a file with %s', async (_case, text) => {
  expect(JSON.stringify(await parseText(text))).toBe(JSON.stringify(await parseText(fixtureText)));
});

test.each([
  ['empty', 'only white space', ' \n'],
  ['truncated', 'half a backup', fixtureText.slice(0, fixtureText.length / 2)],
  ['truncated', 'no wall list', editFixture({ walls: undefined })],
  ['foreign', 'a PDF', '%PDF-1.7'],
  ['foreign', 'other JSON', '{"name":"package","version":1}'],
  ['foreign', 'JSON null', 'null'],
  ['newerVersion', 'a version 2 layout', '{"format":"dewline-backup","version":2}'],
  ['tooManyWalls', 'too many walls', editFixture({ walls: Array(MAX_BACKUP_WALL_COUNT + 1).fill({}) })],
  ['duplicateId', 'a wall twice', editFixture({ walls: [roof, roof] })],
  [
    'duplicateId',
    'a material twice',
    editFixture({ materials: [...fixture.materials, ...fixture.materials] }),
  ],
  ['missingMaterial', 'no materials', editFixture({ materials: [] })],
  ['invalidValue', 'a number as text', fixtureText.replace('"thicknessMm":380', '"thicknessMm":"380"')],
  ['invalidValue', 'an impossible date', fixtureText.replace('2026-03-09T', '2026-13-09T')],
  ['invalidValue', 'an infinite number', fixtureText.replace('"thicknessMm":380', '"thicknessMm":1e999')],
  [
    'outOfRange',
    'a brick as thin as a sheet',
    fixtureText.replace('"thicknessMm":380', '"thicknessMm":0.38'),
  ],
])('gives the cause %s for a file with %s', async (cause, _case, text) => {
  await expect(parseText(text)).rejects.toMatchObject({ problem: { cause } });
});

test('refuses an oversized file without reading it', async () => {
  const file = { name: 'video.json', sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };
  await expect(parseBackup(file)).rejects.toMatchObject({ problem: { cause: 'tooLarge' } });
  expect(file.readText).not.toHaveBeenCalled();
});

test('gives the cause readFailed when the file cannot be read', async () => {
  const file = { ...createPickedFile(''), readText: () => Promise.reject(new Error('EACCES')) };
  await expect(parseBackup(file)).rejects.toMatchObject({ problem: { cause: 'readFailed' } });
});

test('reports progress and lets timers run in between', async () => {
  const text = editFixture({ walls: Array.from({ length: 400 }, () => buildWall()) });
  const events: unknown[] = [];
  setTimeout(() => events.push('timer'), 0);
  await parseBackup(createPickedFile(text), fraction => events.push(fraction));
  expect(events).toEqual([0.5, 'timer', 1]);
});
