import type { TransferServices } from '@/services/transfer_services';

export function createFakeTransferServices(): TransferServices {
  return {};
}
