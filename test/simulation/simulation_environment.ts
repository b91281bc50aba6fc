import { Pool } from 'pg';

import { createEmailAddress } from '../support/api_account';
import { ADD_WRITER_STATEMENT } from '../support/memberships';
import type { ServerProcess, SignedInUser } from '../support/server_process';

/** The server and three sessions. Consecutive schedules reuse it; concurrent ones each have one. */
export interface SimulationEnvironment {
  serverUrl: string;
  ownerPhone: SignedInUser;
  ownerTablet: SignedInUser;
  member: SignedInUser;
  /** Gives `member` the WRITE role. */
  addMember(collectionId: string): Promise<void>;
  dispose(): Promise<void>;
}

export async function createEnvironment(server: ServerProcess): Promise<SimulationEnvironment> {
  const ownerEmail = createEmailAddress();
  const member = await server.signIn(createEmailAddress());
  const pool = new Pool({ connectionString: server.databaseUrl, max: 1 });
  return {
    serverUrl: server.url,
    ownerPhone: await server.signIn(ownerEmail),
    ownerTablet: await server.signIn(ownerEmail),
    member,
    async addMember(collectionId) {
      await pool.query(ADD_WRITER_STATEMENT, [collectionId, member.user.id]);
    },
    dispose: () => pool.end(),
  };
}
