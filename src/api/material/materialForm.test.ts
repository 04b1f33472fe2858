import { buildCustomMaterial } from '../../../test/builders';
import { createLocalizer } from '../i18n/createLocalizer';
import { UNIT_SYSTEMS, type UnitSystem } from '../units/types';
import { createMaterialFormSchema, getMaterialFormValues, type MaterialFormValues } from './materialForm';
import type { CustomMaterial } from './types';

const IDENTITY = { id: 'material', createdAt: '2026-01-15T09:00:00.000Z' };
const BOARD = { name: 'Board', lambda: '0,035', mu: '5', solidThickness: '60' };

function parseForm(
  changes: Partial<MaterialFormValues>,
  unitSystem: UnitSystem = 'metric',
  original?: CustomMaterial,
) {
  const localizer = createLocalizer('en', unitSystem);
  const values = { ...getMaterialFormValues(original, localizer), ...changes };
  return createMaterialFormSchema(IDENTITY, original, localizer).safeParse(values);
}

function listInvalidFields(changes: Partial<MaterialFormValues>) {
  return parseForm(changes).error?.issues.map(issue => issue.path[0]);
}

describe.each(UNIT_SYSTEMS)('in %s units', unitSystem => {
  test.each([
    ['a solid with μ', { lambda: 0.0347123, mu: 7.77777, density: 33.333, defaultThicknessMm: 61.23456 }],
    ['a solid with sd', { mu: 133.33333333333334, statedSdM: 2, defaultThicknessMm: 15 }],
    ['a sheet', { kind: 'sheet' as const, sdM: 2.345678, defaultThicknessMm: 0.15 }],
    ['a sheet with an sd of 0', { kind: 'sheet' as const, sdM: 0 }],
  ])('an unchanged form returns %s exactly', (_description, properties) => {
    const material = buildCustomMaterial({ ...IDENTITY, ...properties });
    expect(parseForm({}, unitSystem, material).data).toEqual(material);
  });
});

test('sd at a stated thickness gives μ', () => {
  const { data } = parseForm({ ...BOARD, vapourFigure: 'sd', sd: '3', solidThickness: '15' });
  expect(data).toMatchObject({ mu: 200, statedSdM: 3, defaultThicknessMm: 15 });
});

test('changing to μ drops the stated sd', () => {
  const original = buildCustomMaterial({ mu: 50, statedSdM: 3 });
  expect(parseForm({ vapourFigure: 'mu', mu: '7' }, 'metric', original).data).not.toHaveProperty('statedSdM');
});

test('an sd below that of still air is refused with the range for that thickness', () => {
  const { error } = parseForm({ ...BOARD, vapourFigure: 'sd', sd: '0.01' });
  expect(error?.issues).toMatchObject([
    { path: ['sd'], message: expect.stringMatching(/0\.06\sm to 1,500\sm/) },
  ]);
});

test('R per inch is stored as λ', () => {
  const { data } = parseForm({ ...BOARD, lambda: '4', solidThickness: '5 1/2' }, 'us');
  expect(data).toMatchObject({ lambda: expect.closeTo(0.03606, 5), defaultThicknessMm: 139.7 });
});

test('an empty form reports every required field', () => {
  expect(listInvalidFields({})).toEqual(['name', 'lambda', 'solidThickness', 'mu']);
});

test('a sheet ignores the fields of a solid', () => {
  expect(parseForm({ name: 'Foil', kind: 'sheet', sd: '20', lambda: 'abc' }).success).toBe(true);
});

test('a density that is given must be valid', () => {
  expect(listInvalidFields({ ...BOARD, density: 'heavy' })).toEqual(['density']);
});

test.each(['   ', 'x'.repeat(61)])('the name "%s" is refused', name => {
  expect(listInvalidFields({ ...BOARD, name })).toEqual(['name']);
});
