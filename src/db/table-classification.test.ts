import { TABLE_CLASSIFICATION } from './table-classification';
import { queryRows } from '../../test/backup-helpers';
import { createTestApp } from '../../test/create-test-app';

test('classifies every table of the migrated schema exactly once', async () => {
  const tables = await queryRows(
    await createTestApp(),
    `SELECT name FROM pragma_table_list WHERE type IN ('table', 'virtual') AND name NOT LIKE 'sqlite%'`,
  );
  const tableNames = tables.map(({ name }) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));

  expect(Object.values(TABLE_CLASSIFICATION).flat().sort()).toEqual(tableNames.sort());
});
