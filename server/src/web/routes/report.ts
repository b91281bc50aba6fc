import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { MAX_REPORT_COMMENT_LENGTH, REPORT_REASON_LABELS } from '../../domain/sharing.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { reportCollection } from '../../modules/moderation/reports.ts';
import { reportSchema } from '../../modules/moderation/schemas.ts';
import { sendPage } from '../rendering.ts';
import { findUserId, PAGE_CONFIG } from '../session.ts';
import { loadCatalogue } from '../views/catalogue.ts';

export function registerReportPages(app: App, context: Context): void {
  app.get(
    '/c/:id/report',
    { config: PAGE_CONFIG, schema: { params: idParamsSchema } },
    async (request, reply) =>
      sendPage(reply, 'report', {
        catalogue: await loadCatalogue(context, request, request.params.id),
        title: 'Report this collection',
        reasons: Object.entries(REPORT_REASON_LABELS),
        maxCommentLength: MAX_REPORT_COMMENT_LENGTH,
      }),
  );

  app.post(
    '/c/:id/report',
    { config: PAGE_CONFIG, schema: { params: idParamsSchema, body: reportSchema } },
    async (request, reply) => {
      const reporter = { userId: findUserId(request), ip: request.ip };
      await reportCollection(context, reporter, request.params.id, request.body);
      return sendPage(reply, 'message', {
        title: 'Thank you',
        message: 'Your report has been sent to the people who run this service.',
        iconName: 'check',
      });
    },
  );
}
