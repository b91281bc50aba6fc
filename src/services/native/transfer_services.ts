import type { TransferServices } from '../transfer_services';

export function createNativeTransferServices(): TransferServices {
  return {};
}
