import { createCsvForm, uploadCsv } from './fixture.ts';
import type { RouteCase, RouteCases } from './route_case.ts';

/** An upload belongs to the user who sent it, who is the collection's owner here. */
function defineUploadCase(pathSuffix: string, body?: object): RouteCase {
  return ['OWNER', async ({ owner }) => [`/imports/${await uploadCsv(owner)}${pathSuffix}`, body]];
}

export const TRANSFER_ROUTES: RouteCases = {
  'POST /imports': ['signedIn', () => ['/imports', createCsvForm()]],
  'GET /imports/:id': defineUploadCase(''),
  'POST /imports/:id/preview': defineUploadCase('/preview', {}),
  'POST /imports/:id/commit': defineUploadCase('/commit', {}),
  'POST /imports/:id/cancel': defineUploadCase('/cancel'),
  'DELETE /imports/:id': [
    'signedIn',
    async ({ owner }, caller) => [`/imports/${await uploadCsv(caller ?? owner)}`],
  ],
  'POST /restores': ['signedIn', () => ['/restores', createCsvForm()]],

  'GET /collections/:id/export': ['ADMIN', ({ id }) => [`/collections/${id}/export?format=csv`]],
  'POST /collections/:id/export': ['ADMIN'],
  'DELETE /collections/:id/export': ['ADMIN'],
  'GET /collections/:id/backup': ['ADMIN'],
  'PUT /collections/:id/backup': [
    'ADMIN',
    ({ id }) => [`/collections/${id}/backup`, { isWeekly: false }],
  ],

  'POST /drive/authorization': ['signedIn'],
  'GET /drive/callback': ['anyone'],
  'GET /drive/connection': ['signedIn'],
  'PUT /drive/connection': ['signedIn', () => ['/drive/connection', { code: '', state: '' }], 422],
  'DELETE /drive/connection': ['signedIn'],
  'GET /drive/backups': ['signedIn', undefined, 409],
  'POST /drive/restores': ['signedIn', () => ['/drive/restores', { fileId: 'a' }]],
};
