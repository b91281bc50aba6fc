import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useShareAddress } from '@/components/sharing/use_share_address';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function PublicAddressCard({ collectionId }: { collectionId: string }): ReactElement {
  const { address, share } = useShareAddress(collectionId);
  return (
    <Card isPadded>
      <View>
        <Text variant="rowTitle">This collection is public</Text>
        <Text variant="caption" color="textSecondary" selectable>
          {address}
        </Text>
      </View>
      <Button variant="secondary" icon="share-variant-outline" label="Share link" onPress={share} />
    </Card>
  );
}
