import { useMemo, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPaperTheme } from './libraryThemes';
import type { ColorScheme } from './palette';
import { ActiveThemeContext, themes } from './theme';

type Props = { colorScheme: ColorScheme; children: ReactNode };

export function ThemeProvider({ colorScheme, children }: Props) {
  const theme = themes[colorScheme];
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ActiveThemeContext value={theme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ActiveThemeContext>
  );
}
