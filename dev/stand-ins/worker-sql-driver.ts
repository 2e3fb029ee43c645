import type { SqlDriver, SqlResult, SqlValue } from '../../src/db/sql-driver';

/** A reloading page releases its lock within this time. */
const LOCK_TIMEOUT_MS = 2000;

type WorkerReply<Row> = { result: SqlResult<Row> } | { errorMessage: string };

/** Runs SQLite as WebAssembly in a worker, on the browser's origin-private file system. */
export async function openWorkerSqlDriver(): Promise<SqlDriver> {
  await acquireDatabaseLock();
  const worker = new Worker('/sqlite-worker.js', { type: 'module' });

  function executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<SqlResult<Row>> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<WorkerReply<Row>>) => {
        port1.close();
        if ('result' in data) resolve(data.result);
        else reject(new Error(data.errorMessage));
      };
      worker.postMessage({ sql, parameters }, [port2]);
    });
  }

  return {
    executeStatement,
    async executeScript(sql) {
      await executeStatement(sql, []);
    },
  };
}

/** Holds the lock until the page closes: the OPFS pool allows one connection. */
function acquireDatabaseLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(() => reject(new Error('The preview is open in another tab. Close that tab and try again.')));
  });
}
