import { getChip } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { connectDrive, fillDrive, openCollectionTool, pickFile } from '../support/transfer';

const RECORDS = `Title,Artist,Folder,Year,Price,Status,Bought,Catalogue number of the first pressing,Rating
Kind of Blue,Miles Davis,Jazz > Shelf 1,1959,€34.00,Owned,01/02/2018,CL 1355,
"The Rise and Fall of Ziggy Stardust and the Spiders from Mars (50th Anniversary Edition)",David Bowie,Rock,1972,€28.50,Wishlist,03/04/2021,SF 8287,
Blue,Joni Mitchell,Folk,1971,NA,Owned,05/06/2022,MS 2038,`;

test('import screens', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await device.tap('Import a spreadsheet');
  await captureScreen(device, 'import_start');
  await pickFile(device, 'Choose a file', 'records.csv', 'Title\n"Blue');
  await captureScreen(device, 'import_error');

  await pickFile(device, 'Choose a file', 'vinyl_records.csv', RECORDS);
  await getChip(device, 'Day first').waitFor();
  await captureScreen(device, 'import_question');
  await getChip(device, 'Day first').click();
  await captureScreen(device, 'import_review');
  await device.tap(/vinyl_records\.csv/);
  await captureScreen(device, 'import_read_options');
  await device.getButton('Dismiss').click({ position: { x: 5, y: 5 } });
  await device.getButton(/^Catalogue number/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'import_columns');
  await device.tap('Price, Number field');
  await captureScreen(device, 'import_column');
  await device.tap('Done');

  await device.page.route('**/imports/*', async (route) => {
    const json = { ...(await (await route.fetch()).json()), status: 'running', progress: 0.6 };
    await route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
  });
  await device.tap('Import 3 items');
  await device.getText('60%').waitFor();
  await captureScreen(device, 'import_progress');
  await device.page.unrouteAll({ behavior: 'wait' });
  await device.getButton('Open collection').waitFor();
  await captureScreen(device, 'import_report');

  await device.tap('Open collection');
  await device.tap('More');
  await device.tap('Import a spreadsheet');
  await pickFile(
    device,
    'Choose a file',
    'new.csv',
    'Title,Folder,Year\nBlue,Folk,1970\nTapestry,Folk,soon',
  );
  await device.getButton('Change this column').waitFor();
  await captureScreen(device, 'import_merge');
});

test('backup and restore screens', async ({ account, openDevice, server }) => {
  const name = 'Coins of the Latin Monetary Union and its neighbours';
  await account.createItem((await account.createCollection({ name })).id, { name: 'Thaler' });
  const device = await openDevice(account.email);
  await device.tap('Restore a backup');
  await captureScreen(device, 'restore_disconnected');
  await device.launch();
  await openCollectionTool(device, name, 'Backup');
  await captureScreen(device, 'backup_disconnected');

  await connectDrive(device);
  await device.tap('Export now');
  await expect(device.getText('Export saved')).toBeVisible();
  await captureScreen(device, 'backup_connected');
  await fillDrive(server);
  await device.tap('Export now');
  await device.getText('Export failed').scrollIntoViewIfNeeded();
  await captureScreen(device, 'backup_failed');

  await device.launch();
  await device.tap('Restore a backup');
  await pickFile(device, /^Choose a backup file/, 'Coins.json', '{"format":"vitrine-backup","ver');
  await expect(device.getText('Nothing was restored')).toBeVisible();
  await captureScreen(device, 'restore_error');

  await device.launch();
  await device.open(name);
  await device.goOffline();
  await device.tap('More');
  await device.tap('Backup');
  await captureScreen(device, 'backup_offline');
});
