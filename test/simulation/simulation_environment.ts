import { randomUUID } from 'node:crypto';

import { Pool } from 'pg';

import type { ServerProcess, SignedInUser } from '../support/server_process';

/** The server and three sessions. Consecutive schedules reuse it; concurrent ones each have one. */
export interface SimulationEnvironment {
  serverUrl: string;
  ownerPhone: SignedInUser;
  ownerTablet: SignedInUser;
  member: SignedInUser;
  /** Gives `member` the WRITE role, without the detour of an invitation by e-mail. */
  addMember(collectionId: string): Promise<void>;
  dispose(): Promise<void>;
}

export async function createEnvironment(server: ServerProcess): Promise<SimulationEnvironment> {
  const ownerEmail = `${randomUUID()}@example.test`;
  const member = await server.signIn(`${randomUUID()}@example.test`);
  const pool = new Pool({ connectionString: server.databaseUrl, max: 1 });
  return {
    serverUrl: server.url,
    ownerPhone: await server.signIn(ownerEmail),
    ownerTablet: await server.signIn(ownerEmail),
    member,
    async addMember(collectionId) {
      await pool.query(
        "INSERT INTO memberships (collection_id, user_id, role) VALUES ($1, $2, 'WRITE')",
        [collectionId, member.user.id],
      );
    },
    dispose: () => pool.end(),
  };
}
