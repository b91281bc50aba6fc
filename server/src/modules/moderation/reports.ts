import { z } from 'zod';
import type { Context } from '../../context.ts';
import { MAX_REPORTS_PER_DAY, REPORT_REASON_LABELS } from '../../domain/sharing.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate_limit.ts';
import { addJob } from '../../jobs/add_job.ts';
import { authorize } from '../collections/access.ts';
import type { Report } from './schemas.ts';

export const SEND_REPORT_MAIL_TASK = 'send_report_mail';

const REPORT_LIMIT: RateLimit = {
  name: 'reports',
  maxCount: MAX_REPORTS_PER_DAY,
  windowSeconds: 86_400,
};

const payloadSchema = z.object({ subject: z.string(), text: z.string() });

/** An anonymous reporter is rate-limited by `ip`. The owner is not told of the report. */
export async function reportCollection(
  context: Context,
  reporter: { userId: string | null; ip: string },
  collectionId: string,
  report: Report,
): Promise<void> {
  const { database, settings } = context;
  const { collection } = await authorize(database, reporter.userId, collectionId, 'view');
  await consumeRateLimit(database, REPORT_LIMIT, reporter.userId ?? reporter.ip);
  await addJob(database, SEND_REPORT_MAIL_TASK, {
    subject: `Report about “${collection.name}”`,
    text: [
      `Reason: ${REPORT_REASON_LABELS[report.reason]}`,
      `Collection: ${settings.publicUrl}/c/${collection.id}`,
      `Owner id: ${collection.ownerId}`,
      `Reporter id: ${reporter.userId ?? 'not signed in'}`,
      '',
      report.comment || 'No comment.',
    ].join('\n'),
  });
}

/** A job, so that an SMTP outage loses no report. */
export async function sendReportMail(context: Context, payload: unknown): Promise<void> {
  await context.mailer.send({ to: context.operatorEmail, ...payloadSchema.parse(payload) });
}
