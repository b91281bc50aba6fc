import { fireEvent, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { createTestServices, renderComponent } from '../../../test/support/render_app';
import { IsInSheetContext, TextInput } from './text_input';

function DigitsInPortal() {
  const [text, setText] = useState('1');
  return (
    <Portal>
      <IsInSheetContext value>
        <TextInput
          aria-label="Digits"
          value={text}
          onChangeText={(newText) => setText(newText.replace(/\D/g, ''))}
        />
      </IsInSheetContext>
    </Portal>
  );
}

/** Returns each text that React Native would have written over what the user typed. */
async function typeInSheet(typedText: string): Promise<(string | undefined)[]> {
  const overwrites: (string | undefined)[] = [];
  function RecordingInput(props: TextInputProps) {
    const [nativeText, setNativeText] = useState(props.value);
    useLayoutEffect(() => {
      if (props.value !== nativeText) overwrites.push(props.value);
    }, [props.value, nativeText]);
    return (
      <NativeTextInput
        {...props}
        onChangeText={(text) => {
          props.onChangeText?.(text);
          setNativeText(text);
        }}
      />
    );
  }
  const services = Object.assign(createTestServices(), { SheetTextInput: RecordingInput });
  await renderComponent(<DigitsInPortal />, services);
  await fireEvent.changeText(await screen.findByLabelText('Digits'), typedText);
  return overwrites;
}

test('keeps the typed text while the portal delivers it', async () => {
  expect(await typeInSheet('12')).toEqual([]);
});

test('restores the value when its owner refuses the typed text', async () => {
  expect(await typeInSheet('1x')).toEqual(['1']);
});
