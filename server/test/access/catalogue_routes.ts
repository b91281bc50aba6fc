import { randomUUID } from 'node:crypto';
import { createContainer, createField, createItem } from '../support/factories.ts';
import { addPhoto, createPhotoForm, fillTrash } from './fixture.ts';
import type { RouteCases } from './route_case.ts';

export const CATALOGUE_ROUTES: RouteCases = {
  'GET /health': ['anyone'],
  // A plain request is not a WebSocket upgrade; the socket authenticates by its first message.
  'GET /live': ['anyone', undefined, 404],
  'GET /lookup/:code': ['signedIn', () => ['/lookup/1'], 400],

  'GET /collections': ['signedIn'],
  'POST /collections': ['signedIn', () => ['/collections', { id: randomUUID(), name: 'Stamps' }]],
  'PATCH /collections/:id': ['ADMIN', ({ id }) => [`/collections/${id}`, { name: 'Medals' }]],
  'DELETE /collections/:id': ['OWNER'],
  'PUT /collections/:id/watch': [
    'signedInViewer',
    ({ id }) => [`/collections/${id}/watch`, { isWatched: true }],
  ],
  'GET /collections/:id/changes': ['signedInViewer'],
  'GET /collections/:id/items': ['signedInViewer'],
  'GET /collections/:id/search': ['signedInViewer'],
  'GET /collections/:id/activity': ['READ'],

  'POST /fields': [
    'ADMIN',
    ({ id }) => ['/fields', { id: randomUUID(), collectionId: id, label: 'Mint', type: 'string' }],
  ],
  'PATCH /fields/:id': [
    'ADMIN',
    ({ membersOnlyFieldId }) => [`/fields/${membersOnlyFieldId}`, { label: 'Mint' }],
  ],
  'POST /fields/:id/reorder': [
    'ADMIN',
    ({ fieldId }) => [`/fields/${fieldId}/reorder`, { afterId: null }],
  ],
  'DELETE /fields/:id': [
    'ADMIN',
    async ({ owner, id }) => [`/fields/${(await createField(owner, id)).id}`],
  ],

  'POST /containers': [
    'WRITE',
    ({ id }) => ['/containers', { id: randomUUID(), collectionId: id, name: 'Tray' }],
  ],
  'PATCH /containers/:id': [
    'WRITE',
    ({ containerId }) => [`/containers/${containerId}`, { name: 'Tray' }],
  ],
  'DELETE /containers/:id': [
    'WRITE',
    async ({ owner, id }) => [`/containers/${(await createContainer(owner, id)).id}`],
  ],

  'POST /items': [
    'WRITE',
    ({ id }) => ['/items', { id: randomUUID(), collectionId: id, containerId: id, name: 'Penny' }],
  ],
  'PATCH /items/:id': [
    'WRITE',
    async ({ owner, id }) => [
      `/items/${(await createItem(owner, id)).id}`,
      { version: 1, name: 'Penny' },
    ],
  ],
  'POST /items/:id/quantity': [
    'WRITE',
    ({ itemId }) => [`/items/${itemId}/quantity`, { delta: 1 }],
  ],
  'POST /items/:id/reorder': [
    'WRITE',
    ({ itemId }) => [`/items/${itemId}/reorder`, { afterId: null }],
  ],
  'DELETE /items/:id': [
    'WRITE',
    async ({ owner, id }) => [`/items/${(await createItem(owner, id)).id}`],
  ],
  'POST /collections/:id/bulk-edits': [
    'WRITE',
    ({ id, itemId }) => [
      `/collections/${id}/bulk-edits`,
      { items: [{ id: itemId, version: 1 }], action: { type: 'addTags', tags: ['rare'] } },
    ],
  ],
  'POST /collections/:id/tags/rename': [
    'WRITE',
    ({ id }) => [`/collections/${id}/tags/rename`, { name: 'silver', newName: 'Silver' }],
  ],
  'POST /collections/:id/tags/delete': [
    'WRITE',
    ({ id }) => [`/collections/${id}/tags/delete`, { name: 'silver' }],
  ],
  'POST /collections/:id/trash/:deletionId/restore': [
    'WRITE',
    async (fixture) => [
      `/collections/${fixture.id}/trash/${(await fillTrash(fixture)).deletionId}/restore`,
    ],
  ],

  'POST /photos': ['WRITE', ({ itemId }) => ['/photos', createPhotoForm(itemId)]],
  'GET /photos/:id': [
    'viewer',
    async ({ owner, itemId }) => [`/photos/${await addPhoto(owner, itemId)}`],
  ],
  'GET /photos/:id/thumbnail': [
    'viewer',
    async ({ owner, itemId }) => [`/photos/${await addPhoto(owner, itemId)}/thumbnail`],
  ],
  'POST /photos/:id/reorder': [
    'WRITE',
    async ({ owner, itemId }) => [
      `/photos/${await addPhoto(owner, itemId)}/reorder`,
      { itemId, afterId: null },
    ],
  ],
  'DELETE /photos/:id': [
    'WRITE',
    async ({ owner, itemId }) => [`/photos/${await addPhoto(owner, itemId)}?itemId=${itemId}`],
  ],
};
