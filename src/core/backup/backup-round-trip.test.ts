import fc from 'fast-check';

import { BackupError } from './backup-error';
import { exportBackup } from './backup-export';
import { deleteAllData } from './data-deletion';
import { insertHistorySample } from '../../../dev/sample-data/history-sample';
import { insertTypicalSample } from '../../../dev/sample-data/typical-sample';
import {
  createZip,
  dumpUserData,
  importBytes,
  readBackupBytes,
  unzipBackup,
  VERSION_1_BACKUP,
} from '../../../test/backup-helpers';
import { createTestApp } from '../../../test/create-test-app';
import { rowsByTableArbitrary } from '../../../test/row-arbitraries';
import { insertRows } from '../../db/insert-rows';
import { TABLE_CLASSIFICATION } from '../../db/table-classification';
import { rebuildCitations } from '../journal/journal-citations';

const SEED = 20_270_112;

async function expectLosslessRoundTrip(app) {
  const expectedData = await dumpUserData(app);
  const { bytes } = await exportBackup(app);
  await deleteAllData(app);
  await importBytes(app, bytes);
  expect(await dumpUserData(app)).toEqual(expectedData);
}

test('keeps every field and the row order of a year of use', async () => {
  const app = await createTestApp();
  await app.write(async (connection, context) =>
    insertHistorySample(await insertTypicalSample(connection, context), 1),
  );

  await expectLosslessRoundTrip(app);
});

test('keeps every field and the row order of arbitrary data', () =>
  fc.assert(
    fc.asyncProperty(rowsByTableArbitrary, async (rowsByTable) => {
      const app = await createTestApp();
      await app.write(async (connection) => {
        await connection.deleteFrom('settings').execute();
        for (const table of TABLE_CLASSIFICATION.exported)
          await insertRows(connection, table, rowsByTable[table]);
        await rebuildCitations(connection);
      });

      await expectLosslessRoundTrip(app);
    }),
    { seed: SEED, numRuns: 50, endOnFailure: true },
  ));

test.each([
  ['stored', async () => VERSION_1_BACKUP],
  [
    'deflated',
    async () => {
      const { manifest, data } = await unzipBackup(VERSION_1_BACKUP);
      return createZip({ 'manifest.json': manifest, 'data.json': data });
    },
  ],
])('refuses a %s zip with a corrupted byte, or reads it unchanged', async (_, createBytes) => {
  const bytes = await createBytes();
  const expectedBackup = await readBackupBytes(bytes);

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), async (index, bitMask) => {
      const result = await readBackupBytes(bytes.with(index, bytes[index] ^ bitMask)).catch((error) => error);

      // Some header bytes, such as those of the modification time, do not affect the content.
      expect([expect.any(BackupError), expectedBackup]).toContainEqual(result);
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('refuses a zip that is truncated at any length', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(VERSION_1_BACKUP.length - 1), (byteCount) =>
      expect(readBackupBytes(VERSION_1_BACKUP.slice(0, byteCount))).rejects.toBeInstanceOf(BackupError),
    ),
    { seed: SEED },
  ));
