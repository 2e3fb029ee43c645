import { execFileSync } from 'node:child_process';

export const EXPO_TIMEOUT_MS = 300_000;

/** Runs the Expo CLI without a network. A failure throws with the CLI's error output. */
export function runExpo(args, { cwd = process.cwd(), env = {} } = {}) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
    stdio: 'pipe',
    timeout: EXPO_TIMEOUT_MS,
  });
}
