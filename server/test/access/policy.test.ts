import { describe, expect, it } from 'vitest';
import { ROLES } from '../../src/domain/model.ts';
import type { Policy } from '../../src/http/authentication.ts';
import { createMember } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, type TestUser } from '../support/test_user.ts';
import { createFixture, type Fixture, sendRequest } from './fixture.ts';
import type { Access } from './route_case.ts';
import { buildRequest, ROUTE_TABLE } from './route_table.ts';

/** The owner is last, because an owner's request can delete the collection. */
const CALLERS = ['anonymous', 'stranger', ...ROLES] as const;
type Caller = (typeof CALLERS)[number];

const server = await startTestServer();
const policiesByRoute = new Map<string, Policy | undefined>();
server.app.addHook('onRoute', ({ method, url, config }) => {
  for (const name of [method].flat()) {
    const isDerived = name === 'HEAD' || name === 'OPTIONS';
    if (!isDerived && !url.startsWith('/dev/'))
      policiesByRoute.set(`${name} ${url}`, config?.policy);
  }
});
await server.app.ready();

function getLowestCaller(access: Access, isPublic: boolean): Caller {
  if (access === 'anyone') return 'anonymous';
  if (access === 'signedIn') return 'stranger';
  if (access === 'viewer') return isPublic ? 'anonymous' : 'READ';
  if (access === 'signedInViewer') return isPublic ? 'stranger' : 'READ';
  return access;
}

async function createCaller(fixture: Fixture, caller: Caller): Promise<TestUser | null> {
  if (caller === 'anonymous') return null;
  if (caller === 'stranger') return createUser(server);
  return caller === 'OWNER' ? fixture.owner : createMember(server, fixture.id, caller);
}

function classifyStatus(status: number, allowedStatus: number | undefined): string {
  if (allowedStatus === undefined ? status < 400 : status === allowedStatus) return 'allowed';
  return [401, 403, 404].includes(status) ? 'refused' : `status ${status}`;
}

it('declares a policy on every route', () => {
  expect([...policiesByRoute].filter(([, policy]) => policy === undefined)).toEqual([]);
});

it('has an entry in ROUTE_TABLE for every route', () => {
  expect(Object.keys(ROUTE_TABLE).toSorted()).toEqual([...policiesByRoute.keys()].toSorted());
});

describe.each([
  ['private', false],
  ['public', true],
])('in a %s collection', (_, isPublic) => {
  it.each(Object.entries(ROUTE_TABLE))('%s', async (route, [access, , allowedStatus]) => {
    const fixture = await createFixture(server, await createUser(server), isPublic);

    const outcomes: Record<string, string> = {};
    for (const caller of CALLERS) {
      const user = await createCaller(fixture, caller);
      const response = await sendRequest(
        server,
        user,
        route,
        await buildRequest(route, fixture, user),
      );
      outcomes[caller] = classifyStatus(response.statusCode, allowedStatus);
    }

    const lowestIndex = CALLERS.indexOf(getLowestCaller(access, isPublic));
    expect(outcomes).toEqual(
      Object.fromEntries(
        CALLERS.map((caller, index) => [caller, index < lowestIndex ? 'refused' : 'allowed']),
      ),
    );
  });
});
