import { type ReactElement, useState } from 'react';

import { CollectionEditor } from '@/components/collections/collection_editor';
import {
  BLANK_FORM,
  getCollectionForm,
  getTemplateForm,
} from '@/components/collections/collection_form';
import { ManagedCollection } from '@/components/collections/managed_collection';
import type { CollectionDraft } from '@/components/collections/use_collection_editor';
import { Screen } from '@/components/ui/screen';
import type { LocalCollection } from '@/database/schema/catalogue';
import { useDraft } from '@/hooks/use_draft';
import { useServices } from '@/hooks/use_services';
import type { ScreenProps } from '@/navigation/screen_props';
import { getCurrencyFormat } from '@/templates/currency_format';
import { TEMPLATES } from '@/templates/templates';

export function CollectionEditorScreen({ route }: ScreenProps<'CollectionEditor'>): ReactElement {
  const { collectionId, templateId } = route.params ?? {};
  if (!collectionId) return <DraftLoader collection={null} templateId={templateId} />;
  return (
    <ManagedCollection collectionId={collectionId}>
      {({ collection }) => <DraftLoader collection={collection} />}
    </ManagedCollection>
  );
}

interface DraftLoaderProps {
  collection: LocalCollection | null;
  templateId?: string;
}

/** Opens the editor on its stored draft, or else on the collection or the template. */
function DraftLoader({ collection, templateId }: DraftLoaderProps): ReactElement {
  const { locale } = useServices();
  const draftKey = `collection:${collection?.id ?? templateId ?? 'new'}`;
  const { isLoaded, draft, saveDraft, clearDraft } = useDraft<CollectionDraft>(draftKey);
  const [freshDraft] = useState<CollectionDraft>(() => {
    const template = TEMPLATES.find(({ id }) => id === templateId);
    const newForm = template ? getTemplateForm(template, getCurrencyFormat(locale)) : BLANK_FORM;
    const initialForm = collection ? getCollectionForm(collection) : newForm;
    return { initialForm, values: initialForm };
  });

  if (!isLoaded) return <Screen />;
  return (
    <CollectionEditor
      collection={collection}
      initialDraft={draft ?? freshDraft}
      draftKey={draftKey}
      saveDraft={saveDraft}
      clearDraft={clearDraft}
    />
  );
}
