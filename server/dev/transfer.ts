import type { CoreDependencies } from '../src/context.ts';
import type { TransferDependencies } from '../src/modules/transfer.ts';
import type { StandIns } from './stand_ins.ts';

export async function createTransferStandIns(
  _core: CoreDependencies,
): Promise<StandIns<TransferDependencies>> {
  return { dependencies: {} };
}
