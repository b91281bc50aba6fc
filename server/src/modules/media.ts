import type { Area } from '../area.ts';

export type MediaDependencies = Record<never, never>;

export const mediaArea: Area = {
  registerRoutes() {},
};
