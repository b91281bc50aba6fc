import type { TestUser } from '../support/test_user.ts';
import type { Fixture, Request } from './fixture.ts';

/** Who may call a route. A role includes every higher role. */
export type Access =
  | 'anyone'
  | 'signedIn'
  /** Members, and anyone at all while the collection is public. */
  | 'viewer'
  | 'signedInViewer'
  | 'READ'
  | 'WRITE'
  | 'ADMIN'
  | 'OWNER';

/**
 * `build` returns a valid request, and arranges anything that the request uses up. Without it, the
 * request is the route's path with the collection's id as `:id`. `allowedStatus` is the error that
 * an allowed caller gets where the fixture lacks a precondition, such as a Drive connection.
 */
export type RouteCase = [
  access: Access,
  build?: (fixture: Fixture, caller: TestUser | null) => Request | Promise<Request>,
  allowedStatus?: number,
];

/** By method and path pattern. */
export type RouteCases = Record<string, RouteCase>;
