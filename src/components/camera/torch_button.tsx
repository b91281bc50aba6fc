import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon_button';
import type { CameraState } from '@/hooks/use_camera';

export function TorchButton({ torch }: Pick<CameraState, 'torch'>): ReactElement | null {
  if (!torch) return null;
  return (
    <IconButton
      icon="flashlight"
      label={torch.isOn ? 'Turn torch off' : 'Turn torch on'}
      color={torch.isOn ? 'accentText' : 'text'}
      isSelected={torch.isOn}
      onPress={torch.toggle}
    />
  );
}
