import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, type TextInput as NativeTextInput, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { FieldFrame, useInputBoxStyle } from '@/components/ui/field_frame';
import { TextInput } from '@/components/ui/text_input';
import { useTags } from '@/hooks/use_tags';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { removeTags } from '@domain/tags';

import { SuggestionChips } from './suggestion_chips';
import { addTypedText, listEnteredTags, suggestTags, type TagEntry } from './tag_entry';

interface TagInputProps {
  collectionId: string;
  value: TagEntry;
  onChange: (value: TagEntry) => void;
  error?: string;
  ref?: Ref<NativeTextInput>;
}

/** Tags as chips. The return key or a comma turns the typed text into a chip. */
export function TagInput({
  collectionId,
  value,
  onChange,
  error,
  ref,
}: TagInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError: error !== undefined });
  const knownTags = useTags(collectionId).data?.map(({ name }) => name) ?? [];

  function commitText(text: string): void {
    onChange({ tags: listEnteredTags({ tags: value.tags, text }), text: '' });
  }

  return (
    <View>
      <FieldFrame label="Tags" error={error}>
        <View style={[boxStyle, styles.box]}>
          {value.tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              isSelected
              onRemove={() => onChange({ ...value, tags: removeTags(value.tags, [tag]) })}
            />
          ))}
          <TextInput
            ref={ref}
            aria-label="Tags"
            placeholder={value.tags.length === 0 ? 'Add a tag' : undefined}
            value={value.text}
            onChangeText={(text) => onChange(addTypedText(value.tags, text))}
            onSubmitEditing={() => commitText(value.text)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            submitBehavior="submit"
            autoCapitalize="none"
            style={styles.input}
          />
        </View>
      </FieldFrame>
      <SuggestionChips suggestions={suggestTags(knownTags, value)} onSelect={commitText} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  input: { flexGrow: 1, flexBasis: 80, minWidth: 80, minHeight: MIN_TOUCH_SIZE },
});
