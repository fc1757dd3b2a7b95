import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { createNavigationTheme } from '../styles/libraryThemes';
import { useTheme } from '../styles/theme';

export function useNavigationTheme(): Theme {
  const theme = useTheme();
  return useMemo(() => createNavigationTheme(theme), [theme]);
}
