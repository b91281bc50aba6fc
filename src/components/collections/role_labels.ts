import type { Role } from '@domain/model';

export const ROLE_LABELS: Record<Role, string> = {
  OWNER: 'Owner',
  ADMIN: 'Admin',
  WRITE: 'Write',
  READ: 'Read',
};
