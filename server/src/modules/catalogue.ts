import type { Area } from '../area.ts';
import { deleteExpiredRows } from '../jobs/delete_expired_rows.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import { registerHealthRoutes } from './health/routes.ts';

export const catalogueArea: Area = {
  registerRoutes(app, context) {
    registerHealthRoutes(app, context);
    registerAuthRoutes(app, context);
  },
  createTasks: ({ database }) => ({ delete_expired_rows: () => deleteExpiredRows(database) }),
  crontab: ['17 * * * * delete_expired_rows'],
};
