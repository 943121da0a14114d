import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI on the production project without a network, and returns its stdout. */
export function runExpo(commandArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
