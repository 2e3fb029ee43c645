import { createFakeServices } from './fakes/fake-services';
import { importTranslation } from '../src/core/bible/translation-import';
import { startApp } from '../src/core/startup/start-app';
import { createWriteContext } from '../src/core/time/write-context';

/**
 * Starts the app's core on a fake device, without screens. `translationId` imports that translation.
 * `read` and `write` call a repository function with a connection; `write` appends the write context.
 */
export async function createTestApp({ translationId = null, ...options } = {}) {
  const services = await startApp(createFakeServices(options));
  if (translationId) await importTranslation(services, translationId);

  return {
    ...services,
    read: (read, ...args) => services.database.runRead((connection) => read(connection, ...args)),
    write: (write, ...args) =>
      services.database.runWrite((connection) => write(connection, ...args, createWriteContext(services))),
    /** Makes every statement that matches `pattern` fail as on a full disk. Returns the undo function. */
    failStatements(pattern) {
      const { executeStatement } = services.sqlDriver;
      const spy = jest
        .spyOn(services.sqlDriver, 'executeStatement')
        .mockImplementation((sql, parameters) =>
          pattern.test(sql)
            ? Promise.reject(new Error('database or disk is full'))
            : executeStatement(sql, parameters),
        );
      return () => spy.mockRestore();
    },
  };
}
