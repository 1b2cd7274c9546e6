import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.2;

/** Returns whether the system text size needs a layout with fewer columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
