import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { readItem } from '@/database/queries/items';

import { renderCollection } from '../../test/support/render_collection';
import type { TestDevice } from '../../test/support/test_device';

const LONG_DESCRIPTION = 'Worn. '.repeat(1600).trim();

/** SQLite raises a limit below the file's size to that size. */
async function limitPageCount({ database }: TestDevice, pageCount: number): Promise<void> {
  await database.reader.run(sql.raw(`PRAGMA max_page_count = ${pageCount}`));
}

async function saveOnFullDisk(): Promise<TestDevice> {
  const { device } = await renderCollection({ items: [{ name: 'Thaler' }] });
  await userEvent.press(await screen.findByText('Thaler'));
  await userEvent.press(await screen.findByRole('button', { name: 'Edit item' }));
  const input = await screen.findByLabelText('Description');
  await limitPageCount(device, 1);
  await fireEvent.changeText(input, LONG_DESCRIPTION);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText(/out of storage/);
  return device;
}

describe('ItemEditorScreen on a full disk', () => {
  // Storing the draft fails too, and is logged.
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  it('keeps the input beside the error', async () => {
    await saveOnFullDisk();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(LONG_DESCRIPTION);
  });

  it('saves the input once there is space', async () => {
    const device = await saveOnFullDisk();
    await limitPageCount(device, 100_000);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    await screen.findByRole('button', { name: 'Edit item' });
    expect((await readItem(device.database.reader, 'Thaler'))?.description).toBe(LONG_DESCRIPTION);
  });
});
