import { screen, userEvent } from '@testing-library/react-native';

import { renderCollection } from '../../test/support/render_collection';

async function searchFor(text: string): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Search' }));
  await userEvent.paste(await screen.findByRole('searchbox'), text);
}

describe('SearchScreen without a match', () => {
  it('says "No results" in a complete collection', async () => {
    await renderCollection({ items: [{ name: 'Thaler' }] });

    await searchFor('ducat');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('says "Still downloading" during the first download', async () => {
    await renderCollection({ items: [{ name: 'Thaler' }], hasMore: true });

    await searchFor('ducat');

    expect(await screen.findByText('Still downloading')).toBeOnTheScreen();
  });
});
