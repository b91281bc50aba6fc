import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** True on a small phone, and on any phone whose large text leaves as little room. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
