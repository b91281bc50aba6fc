import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestServices, renderComponent } from '../../../test/support/render_app';
import { Button } from './button';
import { confirm, promptText, useDialogQueue } from './dialogs';
import { Sheet } from './sheet';

const RENAME_PROMPT = {
  title: 'Rename',
  label: 'Name',
  confirmLabel: 'Save',
  validate: (text: string) => (text === '' ? 'Required' : undefined),
};

async function openPrompt(): Promise<jest.Mock> {
  const onAnswer = jest.fn();
  await renderComponent(
    <Button label="Open" onPress={() => promptText(RENAME_PROMPT).then(onAnswer)} />,
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Open' }));
  return onAnswer;
}

beforeEach(() => useDialogQueue.setState({ requests: [] }));

test('a prompt answers with the trimmed text', async () => {
  const onAnswer = await openPrompt();

  await userEvent.type(screen.getByLabelText('Name'), ' France ');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onAnswer).toHaveBeenCalledWith('France');
});

test('a prompt stays open on invalid text', async () => {
  const onAnswer = await openPrompt();

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByText('Required')).toBeOnTheScreen();
  expect(onAnswer).not.toHaveBeenCalled();
});

test('Android back cancels a dialog and leaves the sheet below it open', async () => {
  const services = createTestServices();
  const onSheetClose = jest.fn();
  const onAnswer = jest.fn();
  await renderComponent(<Sheet isOpen title="Menu" onClose={onSheetClose} />, services);
  await screen.findByText('Menu');
  await act(() => void confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(onAnswer));

  await act(() => services.backButton.press());

  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(onSheetClose).not.toHaveBeenCalled();
});
