import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch_row';
import { useIsOnline } from '@/hooks/use_is_online';

interface PublicSwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function PublicSwitch({ value, onValueChange }: PublicSwitchProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Card isPadded>
      <SwitchRow
        label="Public"
        description={
          isOnline
            ? 'Anyone can view a public collection. You review what they see first.'
            : 'Publishing needs a connection.'
        }
        value={value}
        disabled={!isOnline}
        onValueChange={onValueChange}
      />
    </Card>
  );
}
