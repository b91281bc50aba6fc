import type { App } from '../area.ts';
import type { Context } from '../context.ts';

export async function registerSite(_app: App, _context: Context): Promise<void> {}
