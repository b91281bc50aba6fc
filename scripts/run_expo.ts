import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** The server address with which the checks configure the app. Nothing connects to it. */
export const SERVER_HOST = 'vitrine.example';

export function runExpo(commandArguments: string[], projectDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: `https://${SERVER_HOST}`,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns a new directory, which is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'vitrine-check-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
