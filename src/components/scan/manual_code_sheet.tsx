import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text_field';
import { parseBarcode } from '@domain/barcodes';

import { BARCODE_PROBLEM_SENTENCES } from './scan_text';

/** The last character of an ISBN-10 may be an X, which a number pad lacks. */
const ISBN_10_PAYLOAD_PATTERN = /^\d{9}$/;

/** A sheet dismisses the keyboard as it opens, so the input waits for the animation to end. */
const FOCUS_DELAY_MS = 400;

interface ManualCodeProps {
  /** Receives a valid code. */
  onSubmit(code: string): void;
}

function ManualCodeForm({ onSubmit }: ManualCodeProps): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const inputRef = useRef<TextInput>(null);
  const isbnEndingInX = `${text}X`;

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function submitCode(code: string): void {
    const parsed = parseBarcode(code);
    if (parsed.isValid) onSubmit(parsed.code);
    else setError(BARCODE_PROBLEM_SENTENCES[parsed.problem]);
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="Barcode number"
        hint="The digits under the bars, or a book’s ISBN."
        inputMode="numeric"
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={() => submitCode(text)}
      />
      {ISBN_10_PAYLOAD_PATTERN.test(text) && parseBarcode(isbnEndingInX).isValid && (
        <Button
          variant="secondary"
          label={`Use ISBN ${isbnEndingInX}`}
          onPress={() => submitCode(isbnEndingInX)}
        />
      )}
      <Button label="Continue" onPress={() => submitCode(text)} />
    </>
  );
}

export function ManualCodeSheet(
  props: ManualCodeProps & { isOpen: boolean; onClose(): void },
): ReactElement {
  const { isOpen, onClose, onSubmit } = props;
  return (
    <Sheet isOpen={isOpen} title="Type a barcode" onClose={onClose}>
      <ManualCodeForm
        onSubmit={(code) => {
          onClose();
          onSubmit(code);
        }}
      />
    </Sheet>
  );
}
