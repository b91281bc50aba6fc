/** The sync protocol's messages, apart from the entities in model.ts. */

export const DELETION_TABLES = ['fields', 'containers', 'items'] as const;
export type DeletionTable = (typeof DELETION_TABLES)[number];

export interface ItemVersionChange {
  id: string;
  previousVersion: number;
  version: number;
}

/** What a successful write returns, and what a replay of it returns again. */
export interface Acknowledgement {
  revision: number;
  previousVersion?: number;
  version?: number;
  itemVersions?: ItemVersionChange[];
  conflictItemIds?: string[];
}

/** A collection's last write in a restored database backup. Later writes of that epoch are lost. */
export interface RestorePoint {
  revision: number;
  updatedAt: string;
}

/** The live socket's only message from the server. */
export interface RevisionHint {
  collectionId: string;
  revision: number;
}

/** The close code of a live socket whose token is invalid or whose session has ended. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;
