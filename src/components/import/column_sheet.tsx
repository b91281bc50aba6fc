import { type ReactElement, useState } from 'react';

import type { Field } from '@domain/model';

import type { ColumnRule, ImportDraft } from '@/api/imports';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch_row';
import { Text } from '@/components/ui/text';

import { ChoiceChips } from './choice_chips';
import { TARGET_LABELS } from './column_text';
import { changeTarget } from './mapping_edits';
import { TargetOptions } from './target_options';

const TARGETS = Object.keys(TARGET_LABELS) as ColumnRule['target'][];

interface ColumnSheetProps {
  column: ImportDraft['columns'][number];
  initialRule: ColumnRule;
  /** `undefined` for an import into a new collection. */
  fields: readonly Field[] | undefined;
  isOpen: boolean;
  /** However the sheet is closed, it keeps what was chosen. */
  onClose: (rule: ColumnRule) => void;
}

export function ColumnSheet({
  column,
  initialRule,
  fields,
  isOpen,
  onClose,
}: ColumnSheetProps): ReactElement {
  const [rule, setRule] = useState(initialRule);
  const change = (changes: Partial<ColumnRule>): void => setRule({ ...rule, ...changes });
  const close = (): void => onClose(rule);
  // A column with many different values has no list of statuses.
  const targets = TARGETS.filter((target) => target !== 'status' || rule.statuses.length > 0);
  const canBeKey = fields !== undefined && rule.target !== 'skip' && rule.target !== 'imageUrl';
  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      title={column.title}
      footer={<Button label="Done" onPress={close} />}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {column.examples.join(' · ')}
      </Text>
      <ChoiceChips
        label="Import as"
        options={targets.map((target) => ({ value: target, label: TARGET_LABELS[target] }))}
        value={rule.target}
        onChange={(target) => setRule(changeTarget(rule, target))}
      />
      <TargetOptions rule={rule} fields={fields ?? []} onChange={change} />
      {canBeKey && (
        <SwitchRow
          label="Match items on this column"
          description="A row updates the item that agrees on all such columns."
          value={rule.isKey}
          onValueChange={(isKey) => change({ isKey })}
        />
      )}
    </Sheet>
  );
}
