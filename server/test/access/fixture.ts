import { randomUUID } from 'node:crypto';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import sharp from 'sharp';
import { createEmail, invite, publish } from '../sharing/support.ts';
import {
  createCollection,
  createContainer,
  createField,
  createItem,
  createMember,
  readBody,
} from '../support/factories.ts';
import type { TestServer } from '../support/test_server.ts';
import type { Method, TestUser } from '../support/test_user.ts';

/** Part of every value that only members may see. */
export const SECRET = 'classified';

const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

/** A collection that holds one row of each kind. */
export interface Fixture {
  server: TestServer;
  owner: TestUser;
  /** A READ member whom the requests act on. */
  member: TestUser;
  id: string;
  containerId: string;
  fieldId: string;
  membersOnlyFieldId: string;
  itemId: string;
  inviteId: string;
}

export function createForm(
  fields: Record<string, string>,
  file: Buffer | string,
  fileName: string,
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([Buffer.from(file)]), fileName);
  return form;
}

export function createPhotoForm(itemId: string, fields: Record<string, string> = {}): FormData {
  return createForm({ id: randomUUID(), itemId, ...fields }, JPEG, 'photo.jpg');
}

export function createCsvForm(): FormData {
  return createForm({}, 'Name\n10 Centimes\n', 'coins.csv');
}

export async function addPhoto(owner: TestUser, itemId: string): Promise<string> {
  const response = owner.request('POST', '/photos', createPhotoForm(itemId));
  return (await readBody<{ id: string }>(response)).id;
}

/** Returns the id of an upload that awaits its commit. */
export async function uploadCsv(user: TestUser): Promise<string> {
  return (await readBody<{ id: string }>(user.request('POST', '/imports', createCsvForm()))).id;
}

/** Puts a container that holds an item with a photo into the trash. */
export async function fillTrash({ owner, id }: Fixture) {
  const container = await createContainer(owner, id, { name: `${SECRET} safe` });
  const properties = { containerId: container.id, name: `${SECRET} coin`, tags: [`${SECRET} tag`] };
  const item = await createItem(owner, id, { ...properties, qtyWanted: 5 });
  const photoId = await addPhoto(owner, item.id);
  const deletionId = randomUUID();
  await readBody(owner.request('DELETE', `/containers/${container.id}?deletionId=${deletionId}`));
  return { containerId: container.id, itemId: item.id, photoId, deletionId };
}

export async function createFixture(
  server: TestServer,
  owner: TestUser,
  isPublic: boolean,
): Promise<Fixture> {
  const { id } = await createCollection(owner);
  const container = await createContainer(owner, id);
  const field = await createField(owner, id, { showInList: true });
  const membersOnlyField = await createField(owner, id, {
    label: `${SECRET} label`,
    showInList: true,
  });
  const item = await createItem(owner, id, {
    qtyWanted: 3,
    tags: ['silver'],
    fieldValues: { [field.id]: 'Fine', [membersOnlyField.id]: `${SECRET} value` },
  });
  if (isPublic) await publish(owner, id, [field.id]);
  return {
    server,
    owner,
    member: await createMember(server, id, 'READ'),
    id,
    containerId: container.id,
    fieldId: field.id,
    membersOnlyFieldId: membersOnlyField.id,
    itemId: item.id,
    inviteId: await invite(owner, id, createEmail()),
  };
}

export type Request = [url: string, payload?: InjectOptions['payload']];

/** `route` is a method and a path pattern, such as `GET /items/:id`. A `null` caller is anonymous. */
export function sendRequest(
  server: TestServer,
  caller: TestUser | null,
  route: string,
  [url, payload]: Request,
): Promise<LightMyRequestResponse> {
  const method = route.split(' ')[0] as Method;
  return caller
    ? caller.request(method, url, payload)
    : server.app.inject({ method, url, payload });
}
