import { act, screen, userEvent } from '@testing-library/react-native';

import * as itemText from '@/formatting/item_text';
import type { Item } from '@domain/model';

import { renderCollection } from '../../test/support/render_collection';

const items = [{ name: 'Ducat' }, { name: 'Franc' }, { name: 'Thaler' }];

/** Each render of a row formats its list values once. */
function recordRowRenders(): () => string[] {
  const spy = jest.spyOn(itemText, 'getListValues');
  return () => Array.from(new Set(spy.mock.calls.map(([item]) => (item as Item).name)));
}

afterEach(() => jest.restoreAllMocks());

describe('ContainerScreen', () => {
  it.each(['READ', null] as const)('has no edit controls for the role %s', async (role) => {
    await renderCollection({ role, items });

    await userEvent.longPress(await screen.findByText('Ducat'));

    expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
    expect(screen.queryByText('1 selected')).toBeNull();
  });

  it('offers a writer no collection settings', async () => {
    await renderCollection({ role: 'WRITE', items });

    await userEvent.press(screen.getByRole('button', { name: 'More' }));

    expect(await screen.findByText('Select items')).toBeOnTheScreen();
    expect(screen.queryByText('Fields')).toBeNull();
  });

  it('says "Still downloading" instead of an empty state', async () => {
    await renderCollection({ hasMore: true });

    expect(await screen.findByText('Still downloading')).toBeOnTheScreen();
  });

  it('browses the nested items of a container without direct items', async () => {
    await renderCollection({
      containers: [{ name: 'Austria' }],
      items: [{ name: 'Thaler', containerId: 'Austria' }],
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Browse all items' }));

    expect(await screen.findByText('Thaler')).toBeOnTheScreen();
  });

  it('renders only the toggled row in selection mode', async () => {
    await renderCollection({ items });
    await userEvent.longPress(await screen.findByText('Ducat'));
    const getRenderedNames = recordRowRenders();

    await userEvent.press(screen.getByText('Thaler'));

    expect(getRenderedNames()).toEqual(['Thaler']);
  });

  it('renders only the edited row after a change', async () => {
    await renderCollection({ items });
    await userEvent.press(await screen.findByText('Franc'));
    const increaseButton = await screen.findByRole('button', { name: 'Increase quantity held' });
    const getRenderedNames = recordRowRenders();

    await userEvent.press(increaseButton);
    await screen.findByText('×2', { includeHiddenElements: true });

    expect(getRenderedNames()).toEqual(['Franc']);
  });

  it("ends selection mode on Android's back action", async () => {
    const { services } = await renderCollection({ items });
    await userEvent.longPress(await screen.findByText('Ducat'));

    await act(() => services.backButton.press());

    expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
  });
});
