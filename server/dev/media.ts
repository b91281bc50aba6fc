import type { CoreDependencies } from '../src/context.ts';
import type { MediaDependencies } from '../src/modules/media.ts';
import type { StandIns } from './stand_ins.ts';

export async function createMediaStandIns(
  _core: CoreDependencies,
): Promise<StandIns<MediaDependencies>> {
  return { dependencies: {} };
}
