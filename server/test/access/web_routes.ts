import { createEmail } from '../sharing/support.ts';
import { addPhoto } from './fixture.ts';
import type { RouteCases } from './route_case.ts';

export const WEB_ROUTES: RouteCases = {
  'GET /': ['anyone'],
  'GET /assets/site.css': ['anyone'],
  'GET /assets/logo.svg': ['anyone'],
  'GET /assets/latin.woff2': ['anyone'],
  'GET /assets/latin-ext.woff2': ['anyone'],

  'GET /sign-in': ['anyone'],
  'POST /sign-in': ['anyone', () => ['/sign-in', { email: 'visitor@example.org' }]],
  'POST /sign-in/code': [
    'anyone',
    () => ['/sign-in/code', { email: 'visitor@example.org', code: '0' }],
    400,
  ],
  'POST /sign-out': ['anyone'],
  'GET /account/delete': ['anyone'],
  'POST /account/delete': [
    'signedIn',
    (_, caller) => ['/account/delete', { email: caller?.email ?? createEmail() }],
  ],
  'GET /invites/:id': ['anyone', ({ inviteId }) => [`/invites/${inviteId}`]],

  'GET /c/:id': ['viewer'],
  'GET /c/:id/containers/:containerId': [
    'viewer',
    ({ id, containerId }) => [`/c/${id}/containers/${containerId}`],
  ],
  'GET /c/:id/items/:itemId': ['viewer', ({ id, itemId }) => [`/c/${id}/items/${itemId}`]],
  'GET /c/:id/search': ['viewer', ({ id }) => [`/c/${id}/search?query=c`]],
  'GET /c/:id/restock': ['viewer'],
  'GET /c/:id/report': ['viewer'],
  'POST /c/:id/report': ['viewer', ({ id }) => [`/c/${id}/report`, { reason: 'spam' }]],
  'GET /site/photos/:photoId/:variant': [
    'viewer',
    async ({ owner, itemId }) => [`/site/photos/${await addPhoto(owner, itemId)}/full`],
  ],
};
