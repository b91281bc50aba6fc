import type { Area } from '../area.ts';
import type { PushTransports } from '../integrations/push/push_transport.ts';
import { registerAccountDeletionRoutes } from './account_deletion/routes.ts';
import type { AppIdentities } from './app_association/app_identities.ts';
import { registerAppAssociationRoutes } from './app_association/routes.ts';
import { acceptPendingInvites } from './invites/acceptance.ts';
import { sendInviteMail } from './invites/invite_mail.ts';
import { registerInviteRoutes } from './invites/routes.ts';
import { SEND_INVITE_MAIL_TASK } from './invites/service.ts';
import { SEND_REPORT_MAIL_TASK, sendReportMail } from './moderation/reports.ts';
import { registerModerationRoutes } from './moderation/routes.ts';
import {
  NOTIFY_WATCHER_TASK,
  notifyWatcher,
  queueNotifications,
  SCHEDULE_NOTIFICATIONS_TASK,
  scheduleNotifications,
} from './notifications/batching.ts';
import { registerNotificationRoutes } from './notifications/routes.ts';
import { deleteExpiredChallenges, type RelyingParty } from './passkeys/ceremony.ts';
import { registerPasskeyRoutes } from './passkeys/routes.ts';
import { registerPublishingRoutes } from './publishing/routes.ts';

export interface SharingDependencies {
  pushTransports: PushTransports;
  appIdentities: AppIdentities;
  relyingParty: RelyingParty;
  /** Receives reports about collections. */
  operatorEmail: string;
}

export const sharingArea: Area = {
  registerRoutes(app, context) {
    registerInviteRoutes(app, context);
    registerPublishingRoutes(app, context);
    registerModerationRoutes(app, context);
    registerNotificationRoutes(app, context);
    registerPasskeyRoutes(app, context);
    registerAppAssociationRoutes(app, context);
    registerAccountDeletionRoutes(app, context);
  },
  hooks: {
    onSignIn: acceptPendingInvites,
    onListCollections: acceptPendingInvites,
    onItemsChanged: (_context, write) => queueNotifications(write),
  },
  createTasks: (context) => ({
    [SEND_INVITE_MAIL_TASK]: (payload) => sendInviteMail(context, payload),
    [SEND_REPORT_MAIL_TASK]: (payload) => sendReportMail(context, payload),
    [SCHEDULE_NOTIFICATIONS_TASK]: (payload, helpers) =>
      scheduleNotifications(context, payload, helpers),
    [NOTIFY_WATCHER_TASK]: (payload, helpers) => notifyWatcher(context, payload, helpers),
    delete_expired_challenges: () => deleteExpiredChallenges(context.database),
  }),
  crontab: ['20 * * * * delete_expired_challenges'],
};
