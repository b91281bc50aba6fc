import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { COLLECTION_ICON_NAMES } from '../domain/collection_icons.ts';
import { formatCount } from '../domain/formats.ts';
import type { CollectionIcon } from '../domain/model.ts';
import { renderIcon } from './icons.ts';
import { getPhotoUrl, getSignInPath } from './paths.ts';
import { STYLESHEET_PATH } from './routes/assets.ts';

/** What a link preview shows. A page without it is closed to search engines. */
export interface LinkPreview {
  description: string;
  imageUrl?: string;
}

export interface Page {
  title: string;
  linkPreview?: LinkPreview;
}

const eta = new Eta({
  views: fileURLToPath(new URL('templates', import.meta.url)),
  cache: true,
});

const TEMPLATE_FUNCTIONS = {
  getPhotoUrl,
  renderIcon,
  renderCollectionIcon: (icon: CollectionIcon): string => renderIcon(COLLECTION_ICON_NAMES[icon]),
  formatCount: (count: number, noun: string): string =>
    `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`,
};

/** Templates escape with `<%= %>`; `<%~ %>` is only for icons, partials and the page body. */
export function sendPage<Data extends Page>(
  reply: FastifyReply,
  templateName: string,
  data: Data,
): FastifyReply {
  const { method, url, session } = reply.request;
  const { operatorEmail, settings } = reply.server.context;
  const { publicUrl } = settings;
  const html = eta.render(templateName, {
    ...TEMPLATE_FUNCTIONS,
    stylesheetPath: STYLESHEET_PATH,
    operatorEmail,
    publicUrl,
    pageUrl: publicUrl + url,
    signInPath: getSignInPath(method === 'GET' ? url : '/'),
    user: session?.user,
    ...data,
  });
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(html);
}
