import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search_field';
import { SectionLabel } from '@/components/ui/section_label';
import { useTags } from '@/hooks/use_tags';
import { spacing } from '@/theme/tokens';
import { foldText } from '@domain/folding';

import { MAX_OFFERED_TAGS, TagFilterChips } from './tag_filter_chips';

interface TagFilterSectionProps {
  collectionId: string;
  selectedTags: string[];
  onChange: (tags: string[]) => void;
}

export function TagFilterSection({
  collectionId,
  ...chipProps
}: TagFilterSectionProps): ReactElement | null {
  const tags = useTags(collectionId).data?.map(({ name }) => name) ?? [];
  const [text, setText] = useState('');
  if (tags.length === 0) return null;

  const query = foldText(text.trim());
  const matchingTags = query === '' ? tags : tags.filter((tag) => foldText(tag).includes(query));

  return (
    <View style={styles.section}>
      <SectionLabel>Has all of these tags</SectionLabel>
      {tags.length > MAX_OFFERED_TAGS && (
        <SearchField label="Find a tag" value={text} onChangeText={setText} />
      )}
      <ChipRow>
        <TagFilterChips {...chipProps} availableTags={matchingTags} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
