import type { z } from 'zod';

import { BackupError } from './backup-error';

/** Parses the value at `location`. Throws a `BackupError` that names its first invalid field. */
export function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, location: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { path = [], message = 'Invalid value' } = result.error.issues[0] ?? {};
  throw new BackupError('invalidData', message, { location: [location, ...path].join('.') });
}
