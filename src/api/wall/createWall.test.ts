import { buildWall } from '../../../test/builders';
import { createCopyName, createWall, duplicateWall } from './createWall';

const { location } = buildWall();

describe('createWall', () => {
  test('creates a bedroom wall without layers when there is no template', () => {
    expect(createWall({ name: 'Hall', location })).toMatchObject({
      name: 'Hall',
      kind: 'wall',
      location,
      room: { typeId: 'bedroom', tempC: 20, isTempEntered: false },
      layers: [],
    });
  });

  test('takes the kind from the template', () => {
    expect(createWall({ templateId: 'roof', name: 'Attic', location }).kind).toBe('roof');
  });

  test('shares no layer id between two walls of one template', () => {
    const walls = ['A', 'B'].map(name => createWall({ templateId: 'oldBrick', name, location }));
    expect(new Set(walls.flatMap(wall => wall.layers.map(({ id }) => id))).size).toBe(6);
  });
});

describe('duplicateWall', () => {
  const wall = buildWall({ templateId: 'timberFrame', createdAt: '2020-01-01T00:00:00.000Z' });
  const copy = duplicateWall(wall, 'Variant');

  test('gives the wall and its seven layers new ids', () => {
    expect(new Set([wall, copy, ...wall.layers, ...copy.layers].map(({ id }) => id)).size).toBe(16);
  });

  test('keeps the build-up, location and room', () => {
    expect(copy).toMatchObject({
      name: 'Variant',
      location: wall.location,
      room: wall.room,
      layers: wall.layers.map(layer => ({ ...layer, id: expect.any(String) })),
    });
  });

  test('has its own creation time', () => {
    expect(Date.parse(copy.createdAt)).toBeGreaterThan(Date.parse(wall.createdAt));
  });
});

describe('createCopyName', () => {
  test('appends the suffix', () => {
    expect(createCopyName('North wall', '(copy)')).toBe('North wall (copy)');
  });

  test.each([
    ['North wall (copy)', 'North wall (copy 2)'],
    ['North wall (copy 9)', 'North wall (copy 10)'],
  ])('numbers the copy of "%s"', (name, expectedName) => {
    expect(createCopyName(name, '(copy)')).toBe(expectedName);
  });

  test('keeps another word in brackets', () => {
    expect(createCopyName('North wall (old)', '(copy)')).toBe('North wall (old) (copy)');
  });

  test('shortens the name to stay within 60 characters', () => {
    expect(createCopyName('a'.repeat(60), '(copy)')).toBe(`${'a'.repeat(53)} (copy)`);
  });

  test('counts a surrogate pair as one character', () => {
    expect(createCopyName('🏠'.repeat(60), '(copy)')).toBe(`${'🏠'.repeat(53)} (copy)`);
  });
});
