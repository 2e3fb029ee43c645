// eslint-disable-next-line import/no-unresolved -- metro.config.js serves this URL from @sqlite.org/sqlite-wasm.
import initializeSqlite from '/index.mjs';

const databasePromise = initializeSqlite()
  .then((sqlite) => sqlite.installOpfsSAHPoolVfs({}))
  .then((pool) => {
    const database = new pool.OpfsSAHPoolDb('/christian-life-planner.db');
    // The WebAssembly build supports WAL only with exclusive locking.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    // Reading a page from OPFS is far slower than from a phone's storage.
    database.exec('PRAGMA cache_size = -65536');
    return database;
  });

self.onmessage = async ({ data: { sql, parameters }, ports: [replyPort] }) => {
  try {
    const database = await databasePromise;
    const rows = database.exec({ sql, bind: parameters, rowMode: 'object', returnValue: 'resultRows' });
    replyPort.postMessage({ result: { rows, changeCount: database.changes() } });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
