import { ROLES, type Role } from './model.ts';

/** The lowest role that holds each permission. */
const MINIMUM_ROLES = {
  /** Browse, search, print and watch. Anyone may do this in a public collection. */
  view: 'READ',
  /** See members, history, the trash and members-only fields. */
  viewMemberData: 'READ',
  /** Change items, containers, tags and photos. */
  editContent: 'WRITE',
  /** Change the collection's properties, fields, members and visibility. */
  manageCollection: 'ADMIN',
  deleteCollection: 'OWNER',
} as const satisfies Record<string, Role>;

export type Permission = keyof typeof MINIMUM_ROLES;

/** A `role` of `null` is a non-member who views a public collection. */
export function hasPermission(role: Role | null, permission: Permission): boolean {
  if (role === null) return permission === 'view';
  return ROLES.indexOf(role) >= ROLES.indexOf(MINIMUM_ROLES[permission]);
}
