import { createContext, useContext } from 'react';

import type { ColorName } from './colors';
import { useTheme } from './theme';

type SurfaceName = Extract<ColorName, 'background' | 'backgroundGrouped' | 'card'>;

/** The colour behind a component, provided by screens, cards and sheets. */
export const SurfaceContext = createContext<SurfaceName>('background');

export function useSurfaceColor(): string {
  return useTheme().colors[useContext(SurfaceContext)];
}

/** Returns a fill for inputs and neutral controls that is visible on the current surface. */
export function useFieldColor(): string {
  const { colors } = useTheme();
  return { background: colors.field, backgroundGrouped: colors.card, card: colors.track }[useContext(SurfaceContext)];
}
