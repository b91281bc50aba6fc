import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/support/render_app';
import { ReorderableList } from './reorderable_list';

async function renderList(): Promise<jest.Mock> {
  const onReorder = jest.fn();
  await renderComponent(
    <ReorderableList
      data={['A', 'B', 'C']}
      getKey={(row) => row}
      getLabel={(row) => row}
      renderItem={(_, dragHandle) => <>{dragHandle}</>}
      onReorder={onReorder}
    />,
  );
  return onReorder;
}

async function moveWithScreenReader(name: string, actionName: string): Promise<jest.Mock> {
  const onReorder = await renderList();
  const handle = await screen.findByRole('button', { name: `Reorder ${name}` });
  await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  return onReorder;
}

test('moves a row down', async () => {
  expect(await moveWithScreenReader('A', 'moveDown')).toHaveBeenCalledWith('A', 'B');
});

test('moves a row up to the first position', async () => {
  expect(await moveWithScreenReader('B', 'moveUp')).toHaveBeenCalledWith('B', null);
});

test('does not move the last row down', async () => {
  expect(await moveWithScreenReader('C', 'moveDown')).not.toHaveBeenCalled();
});

test('lifts a row when its handle is held, and not when it is only touched', async () => {
  await renderList();
  const handle = await screen.findByRole('button', { name: 'Reorder A' });

  await fireEvent(handle, 'pressIn');
  expect(screen.queryByTestId('lifted-row')).toBeNull();

  await fireEvent(handle, 'longPress');
  expect(screen.getByTestId('lifted-row')).toBeOnTheScreen();
});
