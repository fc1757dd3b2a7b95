import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';

/** Returns true when the system text size is so large that side-by-side content should be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
