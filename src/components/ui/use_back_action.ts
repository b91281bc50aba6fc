import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/use_services';

/** While `isEnabled`, Android's back action calls `onBack`. The caller enabled last takes precedence. */
export function useBackAction(isEnabled: boolean, onBack: () => void): void {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isEnabled) return backButton.subscribe(() => handleBack());
  }, [isEnabled, backButton]);
}
