import type { Area } from '../area.ts';

export type TransferDependencies = Record<never, never>;

export const transferArea: Area = {
  registerRoutes() {},
};
