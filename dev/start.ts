/** `npm run dev`: starts the server, Metro for a development build, and the browser preview. */
import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently, type ConcurrentlyResult } from 'concurrently';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const SERVER_PORT = process.env.PORT ?? '3000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

/** The address at which a phone on the same network reaches this machine. */
function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return process.env.LAN_ADDRESS ?? lanInterface?.address ?? 'localhost';
}

function getServerUrl(host: string): string {
  return `http://${host}:${SERVER_PORT}`;
}

async function waitUntilListening(port: string, signal: AbortSignal): Promise<void> {
  const url = `http://localhost:${port}/status`;
  while (!(await fetch(url, { signal }).catch(() => undefined))) {
    await sleep(250, undefined, { signal });
  }
}

function startServer(publicUrl: string): ChildProcess {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  return spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '0.0.0.0', PORT: SERVER_PORT, PUBLIC_URL: publicUrl },
    stdio: 'inherit',
  });
}

function startBundlers(lanAddress: string): ConcurrentlyResult {
  return concurrently(
    [
      {
        name: 'metro',
        command: `expo start --dev-client --port ${METRO_PORT}`,
        cwd: ROOT_DIRECTORY,
        env: {
          EXPO_PUBLIC_API_URL: getServerUrl(lanAddress),
          REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        },
      },
      {
        name: 'preview',
        command: `expo start --web --port ${PREVIEW_PORT}`,
        cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
        env: { EXPO_PUBLIC_API_URL: getServerUrl('localhost'), BROWSER: 'none' },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
}

/** The server starts first, so that its error, such as an unreachable database, stands alone. */
async function startDevelopment(): Promise<void> {
  const lanAddress = getLanAddress();
  const shutdown = new AbortController();
  const server = startServer(getServerUrl(lanAddress));
  server.once('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
    shutdown.abort();
  });
  await waitUntilListening(SERVER_PORT, shutdown.signal);

  const { commands, result } = startBundlers(lanAddress);
  server.once('exit', () => commands.forEach((command) => command.kill()));
  void Promise.allSettled([result]).then(() => server.kill());
  await waitUntilListening(METRO_PORT, shutdown.signal);
  await waitUntilListening(PREVIEW_PORT, shutdown.signal);

  console.log(`
Vitrine is running. Ctrl-C stops everything.

  Browser preview      http://localhost:${PREVIEW_PORT}
  Metro, for a phone   http://${lanAddress}:${METRO_PORT}
  Server and web view  ${getServerUrl('localhost')} (from a phone: ${getServerUrl(lanAddress)})

  Sign in as demo@vitrine.test. The code is printed here.
`);
}

startDevelopment().catch((error: Error) => {
  if (error.name === 'AbortError') return;
  console.error(error.message);
  process.exitCode = 1;
});
