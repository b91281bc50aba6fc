import type { Area } from '../area.ts';
import { deleteExpiredRows } from '../jobs/delete_expired_rows.ts';
import { registerActivityRoutes } from './activity/routes.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import { registerBulkEditRoutes } from './bulk_edits/routes.ts';
import { registerCollectionRoutes } from './collections/routes.ts';
import { registerContainerRoutes } from './containers/routes.ts';
import { registerFieldRoutes } from './fields/routes.ts';
import { registerHealthRoutes } from './health/routes.ts';
import { registerItemRoutes } from './items/routes.ts';
import { registerLiveRoutes } from './live/routes.ts';
import { registerMemberRoutes } from './members/routes.ts';
import { registerSearchRoutes } from './search/routes.ts';
import { registerSyncRoutes } from './sync/routes.ts';
import { registerTagRoutes } from './tags/routes.ts';
import { registerTrashRoutes } from './trash/routes.ts';

export const catalogueArea: Area = {
  async registerRoutes(app, context) {
    registerHealthRoutes(app, context);
    registerAuthRoutes(app, context);
    registerCollectionRoutes(app, context);
    registerContainerRoutes(app, context);
    registerFieldRoutes(app, context);
    registerItemRoutes(app, context);
    registerBulkEditRoutes(app, context);
    registerTagRoutes(app, context);
    registerTrashRoutes(app, context);
    registerSearchRoutes(app, context);
    registerActivityRoutes(app, context);
    registerMemberRoutes(app, context);
    registerSyncRoutes(app, context);
    await registerLiveRoutes(app, context);
  },
  createTasks: ({ database }) => ({ delete_expired_rows: () => deleteExpiredRows(database) }),
  crontab: ['17 * * * * delete_expired_rows'],
};
