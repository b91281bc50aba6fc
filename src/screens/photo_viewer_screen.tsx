import type { ReactElement } from 'react';

import { DarkScreen } from '@/components/camera/dark_screen';
import { PhotoViewer } from '@/components/photos/photo_viewer';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { useItemPhotos } from '@/hooks/use_item_photos';
import { useItem } from '@/hooks/use_items';
import type { ScreenProps } from '@/navigation/screen_props';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { collectionId, itemId, photoIndex } = route.params;
  const { data: item, isPending } = useItem(collectionId, itemId);
  const photos = useItemPhotos(item ?? { id: itemId, photos: [] });

  if (!item || photos.length === 0) {
    return (
      <DarkScreen header={<Header leading="close" />}>
        {!isPending && (
          <EmptyState illustration="camera" title="No photos" message="They have been removed." />
        )}
      </DarkScreen>
    );
  }
  return (
    <PhotoViewer
      // The gallery holds its own page index, which a removed photo could leave out of range.
      key={photos.length}
      title={item.name}
      photos={photos}
      initialIndex={photoIndex}
    />
  );
}
