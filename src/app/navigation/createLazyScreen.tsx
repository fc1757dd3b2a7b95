import { type ComponentType, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * Returns a screen whose module is evaluated when it first opens, which keeps it out of the launch. `React.lazy` would
 * do the same, but React keeps a Suspense fallback on screen for at least 300 ms.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let importedScreen: ComponentType<Props> | undefined;

  return function LazyScreen(props: Props) {
    const [Screen, setScreen] = useState(() => importedScreen);
    const { showBoundary } = useErrorBoundary();

    useEffect(() => {
      importScreen().then((screen) => {
        importedScreen = screen;
        setScreen(() => screen);
      }, showBoundary);
    }, [showBoundary]);

    return Screen ? <Screen {...props} /> : null;
  };
}
