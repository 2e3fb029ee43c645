import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import JSZip from 'jszip';

import { createTestApp } from './create-test-app';
import { toReadableFile } from './fakes/fake-files';
import { createNodeSqlDriver } from './node-sql-driver';
import { readBackupFile } from '../src/core/backup/backup-file';
import { importBackup } from '../src/core/backup/backup-import';

/** An export of schema version 1, with records of every entity. Never regenerate it. */
export const VERSION_1_BACKUP = Uint8Array.from(readFileSync('test/fixtures/backup-v1.zip'));

export function readBackupBytes(bytes) {
  return readBackupFile(toReadableFile(bytes));
}

export async function importBytes(app, bytes) {
  await importBackup(app, await readBackupBytes(bytes));
}

export async function queryRows({ sqlDriver }, sql) {
  return (await sqlDriver.executeStatement(sql, [])).rows;
}

/** Returns the rows of every table but those of the Bible text, in storage order, without using the export. */
export async function dumpUserData(app) {
  const tables = await queryRows(
    app,
    `SELECT name FROM pragma_table_list
     WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name NOT IN ('verse_text', 'translation')`,
  );
  const rowsByTable = {};
  for (const { name } of tables) rowsByTable[name] = await queryRows(app, `SELECT * FROM ${name}`);
  return rowsByTable;
}

export async function unzipBackup(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  return {
    manifest: await zip.file('manifest.json').async('string'),
    data: await zip.file('data.json').async('string'),
  };
}

export function createZip(contentsByPath) {
  const zip = new JSZip();
  for (const [entryPath, content] of Object.entries(contentsByPath)) zip.file(entryPath, content);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

/** Returns the version-1 backup after `modify` has changed its `data` and `manifest` in place. */
export async function modifyBackup(modify) {
  const texts = await unzipBackup(VERSION_1_BACKUP);
  const data = JSON.parse(texts.data);
  const manifest = JSON.parse(texts.manifest);
  modify(data, manifest);
  return createZip({ 'manifest.json': JSON.stringify(manifest), 'data.json': JSON.stringify(data) });
}

/** Returns a copy of `bytes` with the lowest bit flipped in the first byte of `text`. */
export function corruptText(bytes, text) {
  const index = Buffer.from(bytes).indexOf(text);
  if (index === -1) throw new Error(`bytes does not contain "${text}"`);
  return bytes.with(index, bytes[index] ^ 1);
}

/** Runs `runTest` with an app whose database is a file in a temporary directory. */
export async function runWithDatabaseFile(runTest) {
  const directory = mkdtempSync(path.join(tmpdir(), 'planner-test-'));
  const databasePath = path.join(directory, 'planner.db');
  const sqlDriver = createNodeSqlDriver(databasePath);
  try {
    await runTest(await createTestApp({ sqlDriver }), databasePath);
  } finally {
    sqlDriver.close();
    rmSync(directory, { recursive: true });
  }
}
