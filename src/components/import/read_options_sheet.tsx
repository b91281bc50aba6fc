import { type ReactElement, useState } from 'react';

import { MAX_HEADER_ROW_NUMBER } from '@domain/transfer_limits';

import type { ImportDraft, ReadOptions } from '@/api/imports';
import { Button } from '@/components/ui/button';
import { FieldFrame } from '@/components/ui/field_frame';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';

import { ChoiceChips } from './choice_chips';

const DELIMITER_OPTIONS = [
  { value: ',', label: 'Comma' },
  { value: ';', label: 'Semicolon' },
  { value: '\t', label: 'Tab' },
  { value: '|', label: 'Bar' },
] as const;

const ENCODING_OPTIONS = [
  { value: 'UTF-8', label: 'UTF-8' },
  { value: 'UTF-16', label: 'UTF-16' },
  { value: 'windows-1252', label: 'Western' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'macintosh', label: 'Mac' },
  { value: 'Shift_JIS', label: 'Japanese' },
  { value: 'GB18030', label: 'Simplified Chinese' },
  { value: 'Big5', label: 'Traditional Chinese' },
  { value: 'EUC-KR', label: 'Korean' },
] as const;

interface ReadOptionsSheetProps {
  draft: ImportDraft;
  appliedOptions: ReadOptions;
  isOpen: boolean;
  onClose: () => void;
  onApply: (options: ReadOptions) => void;
}

/** Corrects what the server detected about the file. */
export function ReadOptionsSheet({
  draft,
  appliedOptions,
  isOpen,
  onClose,
  onApply,
}: ReadOptionsSheetProps): ReactElement {
  const { source } = draft;
  const [options, setOptions] = useState(appliedOptions);
  const change = (changes: ReadOptions): void => setOptions({ ...options, ...changes });
  function apply(): void {
    onClose();
    onApply(options);
  }
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="How the file is read"
      footer={<Button label="Read again" onPress={apply} />}
    >
      {source.sheetNames.length > 1 && (
        <ChoiceChips
          label="Sheet"
          options={source.sheetNames.map((name) => ({ value: name, label: name }))}
          value={options.sheetName ?? source.sheetName}
          onChange={(sheetName) => setOptions({ sheetName })}
        />
      )}
      <FieldFrame label="Row with the column titles" hint="0 if the file has none.">
        <Stepper
          label="Row with the column titles"
          value={options.headerRowNumber ?? draft.headerRowNumber}
          minimum={0}
          maximum={MAX_HEADER_ROW_NUMBER}
          onChange={(headerRowNumber) => change({ headerRowNumber })}
        />
      </FieldFrame>
      {source.delimiter !== null && (
        <>
          <ChoiceChips
            label="Separator"
            options={DELIMITER_OPTIONS}
            value={options.delimiter ?? source.delimiter}
            onChange={(delimiter) => change({ delimiter })}
          />
          <ChoiceChips
            label="Encoding"
            options={ENCODING_OPTIONS}
            value={
              options.encoding ??
              ENCODING_OPTIONS.find(({ value }) => source.encoding?.startsWith(value))?.value
            }
            onChange={(encoding) => change({ encoding })}
          />
        </>
      )}
    </Sheet>
  );
}
