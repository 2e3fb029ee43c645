import { sql } from 'kysely';

import { createDatabase } from './database';
import { NewerSchemaError } from './migrations';
import { createNodeSqlDriver } from '../../test/node-sql-driver';

function insertEntry(connection, { date = '2027-01-12', body = 'Amen' } = {}) {
  return connection
    .insertInto('journalEntry')
    .values({ id: date, date, body, createdAt: 0, updatedAt: 0 })
    .execute();
}

function listBodies(database) {
  return database.runRead((connection) => connection.selectFrom('journalEntry').select('body').execute());
}

test('rolls back a write that throws', async () => {
  const database = await createDatabase(createNodeSqlDriver());

  const write = database.runWrite(async (connection) => {
    await insertEntry(connection);
    throw new Error('Simulated failure');
  });

  await expect(write).rejects.toThrow('Simulated failure');
  expect(await listBodies(database)).toEqual([]);
});

test('reports a full disk as the cause of a failed write', async () => {
  const database = await createDatabase(createNodeSqlDriver());
  await database.runMaintenance((connection) => sql`PRAGMA max_page_count = 1`.execute(connection));

  const write = database.runWrite((connection) => insertEntry(connection, { body: 'a'.repeat(100_000) }));

  await expect(write).rejects.toMatchObject({ code: 'SQLITE_FULL' });
});

test('queues a read behind a write that is in progress', async () => {
  const database = await createDatabase(createNodeSqlDriver());

  const [, rows] = await Promise.all([
    database.runWrite(async (connection) => {
      await insertEntry(connection, { date: '2027-01-11' });
      await insertEntry(connection, { date: '2027-01-12' });
    }),
    listBodies(database),
  ]);

  expect(rows).toHaveLength(2);
});

test('notifies listeners of a commit that changed rows', async () => {
  const database = await createDatabase(createNodeSqlDriver());
  const listener = jest.fn();
  database.addCommitListener(listener);

  await database.runWrite(insertEntry);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not notify listeners of a commit that changed no rows', async () => {
  const database = await createDatabase(createNodeSqlDriver());
  const listener = jest.fn();
  database.addCommitListener(listener);

  await database.runWrite((connection) => connection.deleteFrom('journalEntry').execute());

  expect(listener).not.toHaveBeenCalled();
});

test('enforces foreign keys', async () => {
  const database = await createDatabase(createNodeSqlDriver());

  const write = database.runWrite((connection) =>
    connection.insertInto('habitCheck').values({ habitId: 'unknown', date: '2027-01-12' }).execute(),
  );

  await expect(write).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
});

test('rejects a date that does not exist', async () => {
  const database = await createDatabase(createNodeSqlDriver());

  const write = database.runWrite((connection) => insertEntry(connection, { date: '2027-02-30' }));

  await expect(write).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_CHECK' });
});

test('keeps the text that follows a NUL character', async () => {
  const database = await createDatabase(createNodeSqlDriver());

  await database.runWrite((connection) => insertEntry(connection, { body: 'before\0 after' }));

  expect(await listBodies(database)).toEqual([{ body: 'before after' }]);
});

test('keeps the rows of a database that is opened again', async () => {
  const driver = createNodeSqlDriver();
  await (await createDatabase(driver)).runWrite(insertEntry);

  expect(await listBodies(await createDatabase(driver))).toEqual([{ body: 'Amen' }]);
});

test('refuses a database of a newer version without writing to it', async () => {
  const driver = createNodeSqlDriver();
  await driver.executeScript('PRAGMA user_version = 99');
  const executeScript = jest.spyOn(driver, 'executeScript');

  await expect(createDatabase(driver)).rejects.toBeInstanceOf(NewerSchemaError);
  expect(executeScript).not.toHaveBeenCalled();
});
