import type { Timestamp } from '@domain/model';

import type { Change } from '../change';

export interface ChangeOrigin {
  author: { id: string; displayName: string };
  queuedAt: Timestamp;
}

/** The changes whose kind matches `Kind`, which may be a pattern such as `field.${string}`. */
export type ChangeOf<Kind extends string> = Extract<Change, { kind: Kind }>;
