import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldFrame } from '@/components/ui/field_frame';

interface ChoiceChipsProps<Value> {
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few, which may also be none yet. */
export function ChoiceChips<Value>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <FieldFrame label={label} hint={hint}>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
