import type { UseMutationResult } from '@tanstack/react-query';

import { type ActionOptions, useAction } from './use-action';
import { useServices } from './use-services';
import { createWriteContext, type WriteContext } from '../core/time/write-context';
import type { Connection } from '../db/database';

/** Runs `write` in one transaction. The commit refreshes every query, and a failure shows a toast. */
export function useDatabaseMutation<Variables = void, Result = void>(
  write: (connection: Connection, variables: Variables, context: WriteContext) => Promise<Result>,
  options?: Partial<ActionOptions<Variables, Result>>,
): UseMutationResult<Result, Error, Variables> {
  const services = useServices();
  return useAction(
    (variables: Variables) =>
      services.database.runWrite((connection) => write(connection, variables, createWriteContext(services))),
    { errorMessage: SAVE_ERROR_MESSAGE, ...options },
  );
}

export const SAVE_ERROR_MESSAGE =
  'That couldn’t be saved. Check that your phone has free space, then try again.';
