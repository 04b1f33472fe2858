import { createPickedFile } from '../../../test/fixtures/pickedFile';
import { readFixture } from '../../../test/fixtures/readFixture';
import { createLocalizer } from '../i18n/createLocalizer';
import { describeBackupError } from './describeBackupError';
import { BackupError } from './errors';
import { parseBackup } from './parseBackup';

const english = createLocalizer('en', 'metric');
const fixtureText = readFixture('backup-v1.json').toString();
const thickBrickText = fixtureText.replace('"thicknessMm":380', '"thicknessMm":3800');

async function describeRefusal(text: string, localizer = english) {
  const error = await parseBackup(createPickedFile(text)).catch(rejection => rejection);
  return describeBackupError(error, localizer).replace(/\s/g, ' ');
}

test.each([
  ['en', 'us', "Wall “Müller's north wall”, layer 1, thickness: the value is beyond the limit of 39.37 in."],
  [
    'de',
    'metric',
    "Bauteil „Müller's north wall“, Schicht 1, Dicke: Der Wert liegt jenseits der Grenze von 1.000 mm.",
  ],
  [
    'ro',
    'metric',
    "Elementul „Müller's north wall”, stratul 1, grosime: valoarea este dincolo de limita de 1.000 mm.",
  ],
] as const)(
  'names the wall, field and limit in %s with %s units',
  async (language, unitSystem, expectedText) => {
    expect(await describeRefusal(thickBrickText, createLocalizer(language, unitSystem))).toBe(expectedText);
  },
);

test('names the month of a climate value', async () => {
  expect(await describeRefusal(fixtureText.replace('"rh":0.84', '"rh":84'))).toContain(
    'February, outdoor humidity: the value is beyond the limit of 100',
  );
});

test('names a material', async () => {
  expect(await describeRefusal(fixtureText.replace('"sdM":25', '"sdM":null'))).toBe(
    'Material “Frână de vapori”, sd value: a value is missing or not valid.',
  );
});

test('numbers a wall that has no valid name', async () => {
  expect(await describeRefusal(fixtureText.replace('"Blank"', '""'))).toBe(
    'Wall 3 in the file, name: a value is missing or not valid.',
  );
});

test('keeps placeholders in a name as text', async () => {
  const name = '{{limit}} {{name}} $t(backup.error.empty) $& <b>';
  expect(await describeRefusal(thickBrickText.split("Müller's north wall").join(name))).toContain(
    `“${name}”`,
  );
});

test('states both limits of an export', () => {
  expect(describeBackupError(new BackupError({ cause: 'exportTooLarge' }), english)).toContain(
    'at most 10,000 walls and 20 MB',
  );
});
