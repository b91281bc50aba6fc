import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createIssueResolver } from '@/hooks/issue_resolver';
import { validateItem } from '@domain/validation';

import { hasEdits, type ItemDraft } from './item_draft';
import {
  type FormContext,
  type ItemFormValues,
  toFormValues,
  toItemContent,
} from './item_form_values';

interface ItemForm {
  form: UseFormReturn<ItemFormValues>;
  isEdited: boolean;
  /** The draft as the inputs currently have it. */
  getDraft: () => ItemDraft;
}

/** Calls `onDraftChange` after every input, with `null` when nothing differs from the base. */
export function useItemForm(
  initialDraft: ItemDraft,
  context: FormContext,
  onDraftChange: (draft: ItemDraft | null) => void,
): ItemForm {
  const [defaultValues] = useState(() => ({
    ...toFormValues(initialDraft.content, context),
    photoEdits: initialDraft.photoEdits,
  }));
  const form = useForm<ItemFormValues>({
    defaultValues,
    resolver: createIssueResolver((values) =>
      validateItem(toItemContent(values, context), context.fields),
    ),
  });
  const [isEdited, setIsEdited] = useState(() => hasEdits(initialDraft, context));

  function getDraft(): ItemDraft {
    const values = form.getValues();
    const content = toItemContent(values, context);
    return { ...initialDraft, content, photoEdits: values.photoEdits };
  }

  const reportInput = useEffectEvent(() => {
    const draft = getDraft();
    const isDraftEdited = hasEdits(draft, context);
    setIsEdited(isDraftEdited);
    onDraftChange(isDraftEdited ? draft : null);
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') reportInput();
        },
      }),
    [form],
  );

  return { form, isEdited, getDraft };
}
