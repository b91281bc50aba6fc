import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PromptOptions extends ConfirmOptions {
  label: string;
  initialValue?: string;
  placeholder?: string;
  /** Receives the trimmed text, and returns the error to show beside it. */
  validate?: (text: string) => string | undefined;
}

export interface DialogRequest {
  id: number;
  options: ConfirmOptions | PromptOptions;
  /** `null` cancels. A confirmation without an input answers with an empty string. */
  answer: (text: string | null) => void;
}

/** `DialogHost` shows the first request. */
export const useDialogQueue = create<{ requests: DialogRequest[] }>(() => ({ requests: [] }));

let nextRequestId = 0;

function enqueueDialog(options: DialogRequest['options']): Promise<string | null> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const id = nextRequestId++;
    function answer(text: string | null): void {
      useDialogQueue.setState(({ requests }) => ({
        requests: requests.filter((request) => request.id !== id),
      }));
      resolve(text);
    }
    useDialogQueue.setState(({ requests }) => ({
      requests: [...requests, { id, options, answer }],
    }));
  });
}

export async function confirm(options: ConfirmOptions): Promise<boolean> {
  return (await enqueueDialog(options)) !== null;
}

/** Resolves to the trimmed text, or to `null` when the user cancels. */
export function promptText(options: PromptOptions): Promise<string | null> {
  return enqueueDialog(options);
}
