import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import {
  causeBulkConflict,
  causeConflict,
  causeContainerChange,
  causeForbiddenChange,
  causeRejection,
  causeServerRestore,
  expireSignIn,
  queueRename,
} from '../support/sync_problems';

test.use({ isSeeded: true });

test('the queue', async ({ server, account, openDevice }) => {
  const { device } = await queueRename({ server, account, openDevice });
  await device.tap(/^Offline/);
  await captureScreen(device, 'sync_queued');
  await device.goOnline();
  await device.getText('Nothing is waiting').waitFor();
  await captureScreen(device, 'sync_synced');
});

test('a rejected change', async ({ server, account, openDevice }) => {
  const { device } = await causeRejection({ server, account, openDevice });
  await captureScreen(device, 'sync_needs_attention');
  await device.tap(/^Edit “/);
  await captureScreen(device, 'sync_rejected');
});

const SCENARIOS = {
  sync_conflict: causeConflict,
  sync_bulk_conflict: causeBulkConflict,
  sync_server_restored: causeServerRestore,
  sync_forbidden: causeForbiddenChange,
  sync_container_changed: causeContainerChange,
  sign_in_expired: expireSignIn,
};

for (const [name, arrangeScenario] of Object.entries(SCENARIOS)) {
  test(name, async ({ server, account, openDevice }) => {
    const { device } = await arrangeScenario({ server, account, openDevice });
    await captureScreen(device, name);
  });
}
