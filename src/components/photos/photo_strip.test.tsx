import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { MediaEffects } from '@/components/media/media_effects';
import { EMPTY_PHOTO_EDITS } from '@/hooks/photo_edits';
import { getPhotoAccess } from '@/hooks/photo_store';

import type { FakeServices } from '../../../dev/fakes/services';
import {
  createTestServices,
  renderComponent,
  signInTestUser,
} from '../../../test/support/render_app';
import { PhotoStrip } from './photo_strip';

function Editor(): ReactElement {
  const [edits, setEdits] = useState(EMPTY_PHOTO_EDITS);
  return (
    <>
      <MediaEffects />
      <PhotoStrip itemId="item" photos={[]} edits={edits} onChange={setEdits} />
    </>
  );
}

async function renderStrip(): Promise<FakeServices> {
  const services = createTestServices();
  await signInTestUser(services);
  await renderComponent(<Editor />, services);
  await waitFor(getPhotoAccess);
  return services;
}

async function press(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

it('offers the settings when the library is denied', async () => {
  const { photoLibrary, system } = await renderStrip();
  photoLibrary.isDenied = true;
  void press('Library');
  await press('Open settings');
  await waitFor(() => expect(system.settingsOpenCount).toBe(1));
});

it('takes photos while the library is denied', async () => {
  (await renderStrip()).photoLibrary.isDenied = true;
  await press('Camera');
  await press('Take photo');
  expect(await screen.findByText('1 of 10 photos')).toBeOnTheScreen();
});

it('stops at ten photos', async () => {
  (await renderStrip()).photoLibrary.selectUris = async () => Array(12).fill('file:///a.jpg');
  await press('Library');
  await screen.findByText('10 of 10');
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
});

it('keeps the readable photos of a selection and reports the other', async () => {
  (await renderStrip()).photoLibrary.selectUris = async () => ['file:///a.jpg', 'file:///b.jpg'];
  const { originals } = getPhotoAccess().directories;
  jest.spyOn(originals, 'importPhoto').mockRejectedValueOnce(new Error('Cannot decode image.'));
  await press('Library');
  expect(await screen.findByText(/^1 photo could not be added/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});
