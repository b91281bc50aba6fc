import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';

const compilerPath = createRequire(import.meta.url).resolve('typescript/bin/tsc');

rmSync('dist', { recursive: true, force: true });
execFileSync(process.execPath, [compilerPath, '--project', 'tsconfig.build.json'], {
  stdio: 'inherit',
});
// The web view's templates, styles and fonts.
cpSync('src', 'dist', { recursive: true, filter: (path) => !path.endsWith('.ts') });
