import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { getTagKey, removeTags } from '@domain/tags';

export const MAX_OFFERED_TAGS = 20;

interface TagFilterChipsProps {
  /** Most used first. */
  availableTags: string[];
  selectedTags: string[];
  onChange: (tags: string[]) => void;
  disabled?: boolean;
}

/** Toggles for a `ChipRow`. A selected tag is always shown, and a toggle never moves a chip. */
export function TagFilterChips({
  availableTags,
  selectedTags,
  onChange,
  disabled,
}: TagFilterChipsProps): ReactElement[] {
  const offeredTags = availableTags.slice(0, MAX_OFFERED_TAGS);
  const selectedKeys = selectedTags.map(getTagKey);

  return [...removeTags(selectedTags, offeredTags), ...offeredTags].map((tag) => {
    const isSelected = selectedKeys.includes(getTagKey(tag));
    return (
      <Chip
        key={tag}
        label={tag}
        icon={isSelected ? 'check' : undefined}
        isSelected={isSelected}
        disabled={disabled}
        onPress={() =>
          onChange(isSelected ? removeTags(selectedTags, [tag]) : [...selectedTags, tag])
        }
      />
    );
  });
}
