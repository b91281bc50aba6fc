import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { App } from '../area.ts';
import type { Context } from '../context.ts';
import { sendErrorPage } from './error_page.ts';
import { registerAccountDeletionPages } from './routes/account_deletion.ts';
import { registerAssets } from './routes/assets.ts';
import { registerContainerPages } from './routes/container.ts';
import { registerHomePage } from './routes/home.ts';
import { registerInvitePage } from './routes/invite.ts';
import { registerItemPages } from './routes/item.ts';
import { registerReportPages } from './routes/report.ts';
import { registerRestockPage } from './routes/restock.ts';
import { registerSearchPage } from './routes/search.ts';
import { registerSignInPages } from './routes/sign_in.ts';
import { registerCookieSession } from './session.ts';

/** No page runs a script. Product images load from their source, so any HTTPS image is allowed. */
const CONTENT_SECURITY_DIRECTIVES = {
  defaultSrc: ["'none'"],
  imgSrc: ["'self'", 'https:'],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** The read-only web view. Its cookie is valid in this scope only, never for the API. */
export async function registerSite(app: App, context: Context): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_DIRECTIVES },
    // Helmet's default, `no-referrer`, would also blank the Origin header of the site's own forms.
    referrerPolicy: { policy: 'same-origin' },
  });
  await app.register(cookie);
  await app.register(formBody);
  registerCookieSession(app, context);
  app.setErrorHandler(sendErrorPage);

  registerAssets(app);
  registerHomePage(app, context);
  registerSignInPages(app, context);
  registerAccountDeletionPages(app, context);
  registerInvitePage(app, context);
  registerContainerPages(app, context);
  registerItemPages(app, context);
  registerSearchPage(app, context);
  registerRestockPage(app, context);
  registerReportPages(app, context);
}
