import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';

/** Returns the factor by which text in bars and grids is enlarged, for the boxes that must grow with it. */
export function useCompactFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_COMPACT_FONT_SCALE);
}
