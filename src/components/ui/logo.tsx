import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { brandColors } from '@/theme/colors';
import { LOGO } from '@/theme/logo';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={25} fill={brandColors.navy} />
        <Path
          d={LOGO.jar}
          fill="none"
          stroke={brandColors.brass}
          strokeWidth={LOGO.jarStrokeWidth}
          strokeLinecap="round"
        />
        <Path d={LOGO.diamond} fill={brandColors.brass} />
      </Svg>
    </View>
  );
}
