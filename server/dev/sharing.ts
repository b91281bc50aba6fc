import type { CoreDependencies } from '../src/context.ts';
import type { SharingDependencies } from '../src/modules/sharing.ts';
import type { StandIns } from './stand_ins.ts';

export async function createSharingStandIns(
  _core: CoreDependencies,
): Promise<StandIns<SharingDependencies>> {
  return { dependencies: {} };
}
