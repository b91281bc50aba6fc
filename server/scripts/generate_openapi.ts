import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { DEFAULT_DATABASE_URL } from '../dev/databases.ts';
import { buildDevApp } from '../dev/dev_app.ts';
import { openDatabase } from '../src/database/connection.ts';

// The pool connects at its first query, and describing the routes runs none.
const database = openDatabase(DEFAULT_DATABASE_URL);
const { app } = await buildDevApp({ database, settings: { storageDirectory: tmpdir() } });
await app.ready();
const document = app.swagger();
const paths = Object.entries(document.paths ?? {}).filter(([path]) => !path.startsWith('/dev/'));
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify({ ...document, paths: Object.fromEntries(paths) }, null, 2)}\n`,
);
await app.close();
