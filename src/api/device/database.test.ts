import { createSqlJsDriver } from '../../../test/sqlJsDriver';

// Stands in for the C++ hybrid object under the library's own JavaScript (see its cpp/ directory).
const mockNative = {
  isOpen: false,
  driver: null,
  open: jest.fn(),
  close: () => {
    mockNative.isOpen = false;
  },
  executeAsync: jest.fn(async (_name, sql, params) => ({
    results: await mockNative.driver.queryRows({ sql, params }),
  })),
  async executeBatchAsync(_name, commands) {
    if (commands.length === 0) {
      throw new Error('No SQL batch commands provided');
    }
    // An empty array can be read as a list of no parameter sets.
    const executedCommands = commands.filter(command => command.params?.length !== 0);
    await mockNative.driver.executeBatch(
      executedCommands.map(({ query, params }) => ({ sql: query, params })),
    );
  },
};

jest.mock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject: () => mockNative } }));

/** Loads the adapter as a fresh JavaScript bundle does. */
function loadOpenDatabase() {
  jest.resetModules();
  return require('./database').openDatabase;
}

const SELECT_NAMES = { sql: 'SELECT name FROM item' };
const insertName = name => ({ sql: 'INSERT INTO item VALUES (?)', params: [name] });

beforeEach(async () => {
  mockNative.isOpen = false;
  mockNative.driver = await createSqlJsDriver();
  await mockNative.driver.executeBatch([{ sql: 'CREATE TABLE item (name TEXT)' }]);
  await mockNative.driver.queryRows({ sql: 'PRAGMA foreign_keys = OFF' });
  mockNative.open.mockReset().mockImplementation(name => {
    if (mockNative.isOpen) {
      throw new Error(`Database ${name} is already open. There is already a connection to the database.`);
    }
    mockNative.isOpen = true;
  });
});

test('turns foreign keys on', async () => {
  const driver = await loadOpenDatabase()();
  expect(await driver.queryRows({ sql: 'PRAGMA foreign_keys' })).toEqual([{ foreign_keys: 1 }]);
});

test('reads the rows that a batch wrote', async () => {
  const driver = await loadOpenDatabase()();
  await driver.executeBatch([insertName('north'), insertName('south')]);
  expect(await driver.queryRows(SELECT_NAMES)).toEqual([{ name: 'north' }, { name: 'south' }]);
});

test('runs a batch statement that has an empty parameter list', async () => {
  const driver = await loadOpenDatabase()();
  await driver.executeBatch([{ sql: "INSERT INTO item VALUES ('north')", params: [] }]);
  expect(await driver.queryRows(SELECT_NAMES)).toHaveLength(1);
});

test('accepts an empty batch', async () => {
  const driver = await loadOpenDatabase()();
  await expect(driver.executeBatch([])).resolves.toBeUndefined();
});

test('shares one connection between calls', async () => {
  const openDatabase = loadOpenDatabase();
  await openDatabase();
  await openDatabase();
  expect(mockNative.open).toHaveBeenCalledTimes(1);
});

test('can be called again after a failure', async () => {
  const openDatabase = loadOpenDatabase();
  mockNative.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(openDatabase()).rejects.toThrow('unable to open database file');
  expect(await (await openDatabase()).queryRows(SELECT_NAMES)).toEqual([]);
});

test('reopens the database after a reload of the bundle', async () => {
  await loadOpenDatabase()();
  const driver = await loadOpenDatabase()();
  expect(await driver.queryRows(SELECT_NAMES)).toEqual([]);
});
