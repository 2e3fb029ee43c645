import type { AppServices } from '../startup/start-app';

/** Runs `replaceData`, which replaces or deletes all user data. */
export function runDataReplacement(_services: AppServices, replaceData: () => Promise<void>): Promise<void> {
  return replaceData();
}
