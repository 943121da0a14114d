import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { createClient } from './requests.js';

const START_TIMEOUT_MS = 50_000;

/** Runs an entry point with only the given variables, and kills it when the test ends. */
export function spawnEntry(
  entryPath: string,
  environment: Record<string, string | undefined>,
  args: string[] = [],
) {
  const entryUrl = new URL(`../../${entryPath}`, import.meta.url);
  const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(entryUrl), ...args], {
    // Not the server's directory, which may hold a developer's .env with real credentials.
    cwd: import.meta.dirname,
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const exitCode = once(child, 'close').then(() => child.exitCode);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  function getPort(): string {
    const port = /port\W+(\d+)/.exec(output)?.[1];
    if (!port) throw new Error(`${entryPath} has not logged its port. Output: ${output}`);
    return port;
  }

  return {
    child,
    exitCode,
    getOutput: () => output,
    waitUntilListening: async () =>
      createClient(`http://127.0.0.1:${await vi.waitFor(getPort, START_TIMEOUT_MS)}`),
  };
}
