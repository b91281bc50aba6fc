/** `npm run dev`: starts the server, Metro for a development build, and the browser preview. */
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently } from 'concurrently';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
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

async function waitUntilListening(url: string, signal: AbortSignal): Promise<void> {
  while (!(await fetch(url, { signal }).catch(() => undefined))) {
    await sleep(250, undefined, { signal });
  }
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(path.join(ROOT_DIRECTORY, 'server/node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  const lanAddress = getLanAddress();
  const lanServerUrl = `http://${lanAddress}:${SERVER_PORT}`;
  const localServerUrl = `http://localhost:${SERVER_PORT}`;

  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'node --import tsx dev/main.ts',
        cwd: path.join(ROOT_DIRECTORY, 'server'),
        env: { HOST: '0.0.0.0', PORT: SERVER_PORT, PUBLIC_URL: lanServerUrl },
      },
      {
        name: 'metro',
        command: `expo start --dev-client --port ${METRO_PORT}`,
        cwd: ROOT_DIRECTORY,
        env: { EXPO_PUBLIC_API_URL: lanServerUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      },
      {
        name: 'preview',
        command: `expo start --web --port ${PREVIEW_PORT}`,
        cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
        env: { EXPO_PUBLIC_API_URL: localServerUrl, BROWSER: 'none' },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], successCondition: 'first' },
  );
  const shutdown = new AbortController();
  result.catch(() => (process.exitCode = 1)).finally(() => shutdown.abort());

  for (const port of [SERVER_PORT, METRO_PORT, PREVIEW_PORT]) {
    await waitUntilListening(`http://localhost:${port}/status`, shutdown.signal);
  }
  console.log(`
Vitrine is running. Ctrl-C stops everything.

  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro for a phone http://${lanAddress}:${METRO_PORT}
  Server, web view  ${localServerUrl} (from a phone: ${lanServerUrl})

  Sign in as demo@vitrine.test. The code is printed here.
`);
}

startDevelopment().catch((error: Error) => {
  if (error.name === 'AbortError') return;
  console.error(error.message);
  process.exitCode = 1;
});
