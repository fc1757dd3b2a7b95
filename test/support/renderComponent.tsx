import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { ThemeProvider } from '../../src/app/styles/ThemeProvider';

function LightTheme({ children }: { children: ReactNode }) {
  return <ThemeProvider colorScheme="light">{children}</ThemeProvider>;
}

/** Renders a shared component that needs no session. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: LightTheme });
}
