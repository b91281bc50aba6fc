import { createEmail, invite } from '../sharing/support.ts';
import { createCollection, createMember } from '../support/factories.ts';
import { createUser } from '../support/test_user.ts';
import type { RouteCases } from './route_case.ts';

const UNKNOWN_CREDENTIAL = {
  id: 'AAAA',
  response: { clientDataJSON: '', attestationObject: '', authenticatorData: '', signature: '' },
};

export const SHARING_ROUTES: RouteCases = {
  'POST /auth/code': ['anyone', () => ['/auth/code', { email: createEmail() }]],
  'POST /auth/verify': ['anyone', () => ['/auth/verify', { email: createEmail(), code: '0' }], 400],
  'POST /auth/passkey/options': ['anyone'],
  'POST /auth/passkey/verify': [
    'anyone',
    () => ['/auth/passkey/verify', { credential: UNKNOWN_CREDENTIAL }],
    400,
  ],
  'POST /auth/sign-out': ['signedIn'],
  'GET /.well-known/apple-app-site-association': ['anyone', undefined, 404],
  'GET /.well-known/assetlinks.json': ['anyone', undefined, 404],

  'GET /me': ['signedIn'],
  'PATCH /me': ['signedIn', () => ['/me', { displayName: 'Alex' }]],
  'DELETE /me': ['signedIn'],
  'GET /me/deletion-summary': ['signedIn'],
  'GET /me/passkeys': ['signedIn'],
  'POST /me/passkeys/options': ['signedIn'],
  'POST /me/passkeys': [
    'signedIn',
    () => ['/me/passkeys', { name: 'iPhone', credential: UNKNOWN_CREDENTIAL }],
    400,
  ],
  'DELETE /me/passkeys/:id': ['signedIn', undefined, 404],
  'GET /push-platforms': ['signedIn'],
  'PUT /me/push-device': [
    'signedIn',
    () => ['/me/push-device', { platform: 'ios', token: 'a1', isSandbox: false }],
  ],
  'DELETE /me/push-device': ['signedIn'],
  'GET /me/hidden-owners': ['signedIn'],
  'PUT /me/hidden-owners/:ownerId': [
    'signedIn',
    async ({ member }) => [`/me/hidden-owners/${(await createCollection(member)).ownerId}`],
  ],
  'DELETE /me/hidden-owners/:ownerId': [
    'signedIn',
    ({ owner }) => [`/me/hidden-owners/${owner.id}`],
  ],

  'GET /collections/:id/members': ['READ'],
  'PATCH /collections/:id/members/:userId': [
    'ADMIN',
    ({ id, member }) => [`/collections/${id}/members/${member.id}`, { role: 'WRITE' }],
  ],
  'DELETE /collections/:id/members/:userId': [
    'ADMIN',
    async ({ server, id }) => [
      `/collections/${id}/members/${(await createMember(server, id, 'READ')).id}`,
    ],
  ],
  'GET /collections/:id/invites': ['ADMIN'],
  'POST /collections/:id/invites': [
    'ADMIN',
    ({ id }) => [`/collections/${id}/invites`, { email: createEmail() }],
  ],
  'DELETE /collections/:id/invites/:inviteId': [
    'ADMIN',
    ({ id, inviteId }) => [`/collections/${id}/invites/${inviteId}`],
  ],
  'POST /invites/:id/accept': [
    'signedIn',
    async ({ server }, caller) => {
      const inviter = await createUser(server);
      const { id } = await createCollection(inviter);
      return [`/invites/${await invite(inviter, id, caller?.email ?? createEmail())}/accept`];
    },
  ],

  'GET /public-collections': ['anyone'],
  'POST /public-collections/expired-copies': [
    'signedIn',
    ({ id }) => [
      '/public-collections/expired-copies',
      { copies: [{ collectionId: id, cursor: 'a' }] },
    ],
  ],
  'PUT /collections/:id/publication': [
    'ADMIN',
    ({ id }) => [`/collections/${id}/publication`, { isPublic: true, publicFieldIds: [] }],
  ],
  'POST /collections/:id/reports': [
    'signedInViewer',
    ({ id }) => [`/collections/${id}/reports`, { reason: 'spam' }],
  ],
};
