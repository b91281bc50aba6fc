import type { AssignableRole } from '@domain/sharing';

import type { ApiClient } from './api_client';
import type { ResponseBody } from './api_types';

export type Member = ResponseBody<'get', '/collections/{id}/members'>['members'][number];
export type PendingInvite = ResponseBody<'get', '/collections/{id}/invites'>['invites'][number];
export type AcceptedInvite = ResponseBody<'post', '/invites/{id}/accept'>;

export async function listMembers(api: ApiClient, id: string): Promise<Member[]> {
  return (await api.request('get', '/collections/{id}/members', { path: { id } })).members;
}

export async function setMemberRole(
  api: ApiClient,
  id: string,
  userId: string,
  role: AssignableRole,
): Promise<void> {
  await api.request('patch', '/collections/{id}/members/{userId}', {
    path: { id, userId },
    body: { role },
  });
}

export async function removeMember(api: ApiClient, id: string, userId: string): Promise<void> {
  await api.request('delete', '/collections/{id}/members/{userId}', { path: { id, userId } });
}

export async function listInvites(api: ApiClient, id: string): Promise<PendingInvite[]> {
  return (await api.request('get', '/collections/{id}/invites', { path: { id } })).invites;
}

export async function createInvite(api: ApiClient, id: string, email: string): Promise<void> {
  await api.request('post', '/collections/{id}/invites', { path: { id }, body: { email } });
}

export async function revokeInvite(api: ApiClient, id: string, inviteId: string): Promise<void> {
  await api.request('delete', '/collections/{id}/invites/{inviteId}', { path: { id, inviteId } });
}

export function acceptInvite(api: ApiClient, id: string): Promise<AcceptedInvite> {
  return api.request('post', '/invites/{id}/accept', { path: { id } });
}
