import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

/** Paths on a 160 × 160 canvas: an outlined shape, a solid part and a brass detail. */
interface Drawing {
  outlined: string;
  solid?: string;
  accent: string;
  isAccentDashed?: boolean;
}

const DRAWINGS = {
  jar: {
    outlined: 'M37 126V69a43 43 0 0 1 86 0v57z',
    solid: 'M27 126h106v10H27z',
    accent: 'M80 63l20 24-20 24-20-24z',
    isAccentDashed: true,
  },
  box: {
    outlined:
      'M38 74h84v48a6 6 0 0 1-6 6H44a6 6 0 0 1-6-6zM38 74L24 56h42l8 18M122 74l14-18H94l-8 18',
    accent: 'M80 86l12 15-12 15-12-15z',
    isAccentDashed: true,
  },
  search: {
    outlined: 'M72 36a36 36 0 1 0 0 72a36 36 0 0 0 0-72z',
    solid: 'M101 95l29 29-6 6-29-29z',
    accent: 'M72 54l15 18-15 18-15-18z',
    isAccentDashed: true,
  },
  done: {
    outlined: 'M48 38h64a6 6 0 0 1 6 6v82a6 6 0 0 1-6 6H48a6 6 0 0 1-6-6V44a6 6 0 0 1 6-6z',
    solid: 'M65 32h30v12H65z',
    accent: 'M61 88l13 14 26-30',
  },
  offline: {
    outlined: 'M52 114a23 23 0 0 1-4-45a33 33 0 0 1 64 3a21 21 0 0 1-2 42z',
    accent: 'M40 40l82 88',
  },
  lock: {
    outlined:
      'M56 72V56a24 24 0 0 1 48 0v16M48 72h64a6 6 0 0 1 6 6v44a6 6 0 0 1-6 6H48a6 6 0 0 1-6-6V78a6 6 0 0 1 6-6z',
    accent: 'M80 87l11 13-11 13-11-13z',
  },
  people: {
    outlined: 'M64 44a18 18 0 1 0 0 36a18 18 0 0 0 0-36zM30 124a34 34 0 0 1 68 0z',
    accent: 'M107 58a14 14 0 1 0 0 28a14 14 0 0 0 0-28zM103 96a28 28 0 0 1 31 28h-26',
    isAccentDashed: true,
  },
  trash: {
    outlined: 'M46 56h68l-6 68a6 6 0 0 1-6 6H58a6 6 0 0 1-6-6zM66 48V36h28v12z',
    solid: 'M38 48h84v8H38z',
    accent: 'M69 74l1 38M91 74l-1 38',
  },
  tag: {
    outlined: 'M36 44a6 6 0 0 1 6-6h38l48 48-44 44-48-48z',
    solid: 'M56 54a4 4 0 1 0 0 8a4 4 0 0 0 0-8z',
    accent: 'M74 92l16-16M85 103l16-16',
  },
  chart: {
    outlined: 'M38 122V88h22v34zM69 122V46h22v76z',
    solid: 'M28 123h104v6H28z',
    accent: 'M101 116V70h21v46',
    isAccentDashed: true,
  },
  camera: {
    outlined:
      'M38 58h20l7-12h30l7 12h20a6 6 0 0 1 6 6v50a6 6 0 0 1-6 6H38a6 6 0 0 1-6-6V64a6 6 0 0 1 6-6z',
    accent: 'M80 69a18 18 0 1 0 0 36a18 18 0 0 0 0-36z',
  },
  clock: {
    outlined: 'M80 36a46 46 0 1 0 0 92a46 46 0 0 0 0-92z',
    accent: 'M80 56v28l18 11',
  },
  error: {
    outlined: 'M37 126V69a43 43 0 0 1 86 0v57z',
    solid: 'M27 126h106v10H27z',
    accent: 'M80 60v30M80 105v1',
  },
} satisfies Record<string, Drawing>;

const SPARKLE = 'M141 24q2 12 14 14q-12 2-14 14q-2-12-14-14q12-2 14-14z';

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

export function Illustration({ name, size = 160 }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const { outlined, solid, accent, isAccentDashed }: Drawing = DRAWINGS[name];
  const stroke = { strokeWidth: 4, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={76} fill={colors.surfaceVariant} />
        <Path d={outlined} fill={colors.surface} stroke={colors.text} {...stroke} />
        {solid && <Path d={solid} fill={colors.text} stroke={colors.text} {...stroke} />}
        <Path
          d={accent}
          fill="none"
          stroke={colors.accentDecoration}
          {...stroke}
          strokeWidth={isAccentDashed ? 3 : 5}
          strokeDasharray={isAccentDashed ? '4 6.4' : undefined}
        />
        {name !== 'error' && <Path d={SPARKLE} fill={colors.accentDecoration} />}
      </Svg>
    </View>
  );
}
