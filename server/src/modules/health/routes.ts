import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';

export function registerHealthRoutes(app: App, { database }: Context): void {
  app.get(
    '/health',
    {
      config: { policy: 'public' },
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await database.execute(sql`select 1`);
      return { status: 'ok' } as const;
    },
  );
}
