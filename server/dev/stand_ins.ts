import type { App } from '../src/area.ts';
import type { Context } from '../src/context.ts';
import type { DemoData } from './seed/seed.ts';

/** What an area contributes to the development server and to tests. */
export interface StandIns<AreaDependencies> {
  dependencies: AreaDependencies;
  /** Routes under /dev/ that inspect or control the stand-ins. */
  registerRoutes?: (app: App, context: Context) => void;
  /** Runs once, after the demo collections are created. */
  seed?: (context: Context, demo: DemoData) => Promise<void>;
  close?: () => Promise<void>;
}
