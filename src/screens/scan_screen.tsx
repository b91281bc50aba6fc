import type { ReactElement } from 'react';

import { CollectionLoader } from '@/components/containers/collection_loader';
import { CollectionScanner } from '@/components/scan/collection_scanner';
import { Scanner } from '@/components/scan/scanner';
import { useOpenLabel } from '@/components/scan/use_open_label';
import type { ScreenProps } from '@/navigation/screen_props';
import { hasPermission } from '@domain/roles';

export function ScanScreen({ route: { params }, navigation }: ScreenProps<'Scan'>): ReactElement {
  const openLabel = useOpenLabel();
  const searchScanner = (
    <Scanner
      onProductCode={(barcode) => navigation.popTo('GlobalSearch', { barcode })}
      onLabel={openLabel}
    />
  );
  if (!params) return searchScanner;

  return (
    <CollectionLoader collectionId={params.collectionId}>
      {(props) =>
        hasPermission(props.collection.role, 'editContent') ? (
          <CollectionScanner {...props} containerId={params.containerId} />
        ) : (
          searchScanner
        )
      }
    </CollectionLoader>
  );
}
