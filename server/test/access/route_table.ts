import type { TestUser } from '../support/test_user.ts';
import { CATALOGUE_ROUTES } from './catalogue_routes.ts';
import type { Fixture, Request } from './fixture.ts';
import type { RouteCases } from './route_case.ts';
import { SHARING_ROUTES } from './sharing_routes.ts';
import { TRANSFER_ROUTES } from './transfer_routes.ts';
import { WEB_ROUTES } from './web_routes.ts';

/** Every route of the server. policy.test.ts fails until a new route has an entry. */
export const ROUTE_TABLE: RouteCases = {
  ...CATALOGUE_ROUTES,
  ...SHARING_ROUTES,
  ...TRANSFER_ROUTES,
  ...WEB_ROUTES,
};

export async function buildRequest(
  route: string,
  fixture: Fixture,
  caller: TestUser | null,
): Promise<Request> {
  const build = ROUTE_TABLE[route]?.[1];
  if (build) return build(fixture, caller);
  return [route.replace(/^\w+ /, '').replace(':id', fixture.id)];
}
