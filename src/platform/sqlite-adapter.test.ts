import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteDriver } from './sqlite-adapter';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openMockedDriver() {
  const statement = {
    executeAsync: jest.fn(async () => ({ changes: 2, getAllAsync: async () => [{ id: 1 }] })),
    finalizeAsync: jest.fn(),
  };
  const database = { prepareAsync: jest.fn(async () => statement), execAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(database);
  return { driver: await openSqliteDriver(), database, statement };
}

test('passes the connection options to openDatabaseAsync', async () => {
  await openMockedDriver();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('christian-life-planner.db', {
    useNewConnection: true,
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

test('binds the parameters and returns the rows and the change count', async () => {
  const { driver, database, statement } = await openMockedDriver();

  expect(await driver.executeStatement('SELECT ?', ['a'])).toEqual({ rows: [{ id: 1 }], changeCount: 2 });
  expect(database.prepareAsync).toHaveBeenCalledWith('SELECT ?');
  expect(statement.executeAsync).toHaveBeenCalledWith(['a']);
});

test('finalises a statement that fails', async () => {
  const { driver, statement } = await openMockedDriver();
  statement.executeAsync.mockRejectedValue(new Error('disk is full'));

  await expect(driver.executeStatement('VACUUM', [])).rejects.toThrow('disk is full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('passes a script to execAsync', async () => {
  const { driver, database } = await openMockedDriver();

  await driver.executeScript('BEGIN; COMMIT;');

  expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT;');
});
