import type { ReactElement } from 'react';

import type { CollectionProps } from '@/components/containers/collection_loader';

import { ItemForm } from './item_form';
import { type EditorSources, useEditorSession } from './use_editor_session';

interface ItemEditorProps extends CollectionProps, EditorSources {
  rejectionMessage?: string;
}

export function ItemEditor(props: ItemEditorProps): ReactElement {
  const session = useEditorSession(props);
  const { collection, fields, item, rejectionMessage } = props;
  return (
    <ItemForm
      key={session.formKey}
      collection={collection}
      fields={fields}
      session={session}
      item={item}
      rejectionMessage={rejectionMessage}
    />
  );
}
