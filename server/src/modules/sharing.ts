import type { Area } from '../area.ts';

export type SharingDependencies = Record<never, never>;

export const sharingArea: Area = {
  registerRoutes() {},
};
