import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import type { TestServer } from './test_server.ts';

export interface MainProcess {
  child: ChildProcess;
  exitCode: Promise<number | null>;
  getOutput(): string;
  /** Resolves to the server's URL. */
  waitUntilListening(): Promise<string>;
}

/** Runs the production entry point on a test server's database, for the current test. */
export function spawnMain(server: TestServer, variables: NodeJS.ProcessEnv = {}): MainProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: {
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: server.smtp.url,
      MAIL_FROM: 'no-reply@example.test',
      PUBLIC_URL: server.context.settings.publicUrl,
      APP_SECRET: server.context.settings.appSecret,
      STORAGE_DIRECTORY: server.context.settings.storageDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'debug',
      ...variables,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  return {
    child,
    exitCode: once(child, 'close').then(([code]) => code),
    getOutput: () => output,
    async waitUntilListening() {
      await vi.waitFor(() => expect(output).toContain('listening at'), { timeout: 50_000 });
      return /listening at (http:[^"]+)/.exec(output)?.[1] ?? '';
    },
  };
}
