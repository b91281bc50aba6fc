import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readItemsByBarcode } from '@/database/queries/items';

import { createTestServices, renderApp, signInTestUser } from '../../test/support/render_app';
import { storeCollection, type CollectionContent } from '../../test/support/stored_collection';

const COLLECTION_ID = '00000000-0000-4000-8000-000000000001';
const CODE = '050000463916';

async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** Opens the scanner of an offline device. */
async function openScanner(content: CollectionContent = {}, services = createTestServices()) {
  const device = await signInTestUser(services);
  await storeCollection(device, { id: COLLECTION_ID, ...content });
  await renderApp(services, `/c/${COLLECTION_ID}`);
  await press('Add');
  await fireEvent.press(await screen.findByText('Scan'));
  return {
    readMatches: () => readItemsByBarcode(device.database.reader, COLLECTION_ID, CODE),
    async scanCode(value = CODE): Promise<void> {
      await waitFor(() => expect(services.camera.isScanning()).toBe(true));
      await act(async () => services.camera.scanCode(value));
    },
  };
}

it.each([
  [{ qtyHeld: 1, qtyWanted: 3 }, 'You already have this'],
  [{ qtyHeld: 0, qtyWanted: 1 }, 'On your wanted list'],
  [{ qtyHeld: 0, qtyWanted: 0 }, 'Catalogued, none held'],
])('titles a match of %j "%s"', async (quantities, expected) => {
  const { scanCode } = await openScanner({
    items: [{ name: 'Cola', barcode: `0${CODE}`, ...quantities }],
  });
  await scanCode();
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('adds one more to the chosen item among several with one code', async () => {
  const items = ['Can', 'Bottle'].map((name) => ({ name, barcode: CODE }));
  const { scanCode, readMatches } = await openScanner({ items });
  await scanCode();
  await press('Add one more Can');
  await screen.findByText('Can: 2 held');
  expect(await readMatches()).toMatchObject([
    { name: 'Bottle', qtyHeld: 1 },
    { name: 'Can', qtyHeld: 2 },
  ]);
});

it('opens the editor with the code when lookups are offline', async () => {
  const { scanCode } = await openScanner();
  await scanCode();
  await press('Add without details');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(CODE);
});

it('refuses a typed code with a wrong check digit', async () => {
  await openScanner();
  await press('Type a barcode');
  await fireEvent.changeText(await screen.findByLabelText('Barcode number'), '050000463917');
  await press('Continue');
  expect(screen.getByText(/One of the digits is wrong/)).toBeOnTheScreen();
});

it('does not follow a QR code of another site', async () => {
  const { scanCode } = await openScanner();
  await scanCode(`https://example.test/c/${COLLECTION_ID}`);
  expect(screen.getByText('That QR code is not one of your labels')).toBeOnTheScreen();
});

it('starts the camera when the user returns from allowing it in the settings', async () => {
  const services = createTestServices();
  services.camera.isPromptAccepted = false;
  await openScanner({}, services);
  await screen.findByText('Camera access is off');

  services.camera.permission = 'granted';
  await act(async () => services.appState.setForeground(false));
  await act(async () => services.appState.setForeground(true));

  expect(services.camera.isScanning()).toBe(true);
});

it('offers typing when the camera fails', async () => {
  const services = createTestServices();
  services.camera.isBroken = true;
  await openScanner({}, services);
  await screen.findByText('The camera did not start');
  expect(screen.getByRole('button', { name: 'Type a barcode' })).toBeOnTheScreen();
});

describe('a continuous scan', () => {
  async function reviewTwoScans(content?: CollectionContent) {
    const scanner = await openScanner(content);
    await press('Continuous', 'radio');
    await scanner.scanCode(CODE);
    await scanner.scanCode(`0${CODE}`);
    await press('Review 1 item');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save 1 item' })).toBeEnabled());
    return scanner;
  }

  it('counts a second scan of a product as its quantity', async () => {
    const { readMatches } = await reviewTwoScans();
    await press('Save 1 item');
    await screen.findByText('1 item saved');
    expect(await readMatches()).toMatchObject([{ name: CODE, qtyHeld: 2 }]);
  });

  it('is not saved without a mandatory value', async () => {
    const fields = [{ id: 'Grade', type: 'string', mandatory: true } as const];
    const { readMatches } = await reviewTwoScans({ fields });
    await press('Save 1 item');
    expect(screen.getByText('Required')).toBeOnTheScreen();
    expect(await readMatches()).toEqual([]);
  });
});
