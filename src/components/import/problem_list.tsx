import type { ReactElement } from 'react';

import { describeImportNote, type ImportNote } from '@domain/import_notes';

import { Section } from '@/components/transfer/section';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import type { ImportDraftEditor } from '@/hooks/use_import_draft';

import { ChoiceChips } from './choice_chips';
import { DATE_ORDER_OPTIONS, DECIMAL_MARK_OPTIONS } from './column_text';
import { changeTarget, resolveAmbiguity } from './mapping_edits';

interface ProblemListProps {
  editor: ImportDraftEditor;
  onEditColumn: (columnIndex: number) => void;
}

/** The questions and problems that stand between the user and the import. */
export function ProblemList(props: ProblemListProps): ReactElement | null {
  const { problems } = props.editor.draft.preview;
  if (problems.length === 0 || props.editor.isProposing) return null;
  return (
    <Section title="Needs your answer">
      {problems.map((problem) => (
        <Problem key={`${problem.code}:${problem.column}`} problem={problem} {...props} />
      ))}
    </Section>
  );
}

function Problem({
  problem,
  editor,
  onEditColumn,
}: ProblemListProps & { problem: ImportNote }): ReactElement {
  const { draft, mapping, setMapping } = editor;
  const label = describeImportNote(problem);
  const columnIndex = draft.columns.findIndex(({ title }) => title === problem.column);
  const rule = mapping[columnIndex];

  switch (problem.code) {
    case 'name_column_required':
      return (
        <Card isPadded>
          <ChoiceChips
            label={label}
            options={draft.columns.flatMap(({ title, filledCount }, index) =>
              filledCount > 0 ? [{ value: index, label: title }] : [],
            )}
            value={mapping.findIndex(({ target }) => target === 'name')}
            onChange={(nameIndex) =>
              setMapping(
                mapping.map((other, index) =>
                  index === nameIndex ? changeTarget(other, 'name') : other,
                ),
              )
            }
          />
        </Card>
      );
    case 'ambiguous_date':
      return (
        <Card isPadded>
          <ChoiceChips
            label={label}
            options={DATE_ORDER_OPTIONS}
            value={rule?.dateOrder}
            onChange={(dateOrder) => setMapping(resolveAmbiguity(mapping, { dateOrder }))}
          />
        </Card>
      );
    case 'ambiguous_number':
      return (
        <Card isPadded>
          <ChoiceChips
            label={label}
            options={DECIMAL_MARK_OPTIONS}
            value={rule?.decimalMark}
            onChange={(decimalMark) => setMapping(resolveAmbiguity(mapping, { decimalMark }))}
          />
        </Card>
      );
    default:
      return (
        <Notice
          tone="warning"
          message={label}
          action={rule && { label: 'Change this column', onPress: () => onEditColumn(columnIndex) }}
        />
      );
  }
}
