import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { logError } from '../entities/logError';
import { requestInitialUrl } from '../usecases/launchApp';
import type { Root } from '../usecases/session/root';
import { ToastProvider } from './components/Toast';
import { RootContext } from './contexts/RootContext';
import { SessionProvider } from './contexts/SessionContext';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { ThemeProvider } from './styles/ThemeProvider';

type Props = { rootPromise: Promise<Root> };

/** Renders nothing, below the splash screen, until the stored data has loaded. */
export function App({ rootPromise }: Props) {
  const [root, setRoot] = useState<Root>();
  useEffect(() => void rootPromise.then(setRoot), [rootPromise]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>{root && <LoadedApp root={root} />}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp({ root }: { root: Root }) {
  const session = useStore(root.authentication, (state) => state.session);
  const appearance = useStore(root.preferences.store, (preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => void requestInitialUrl(root).catch(logError), [root]);
  useEffect(() => void root.clients.splashScreen.hide().catch(logError), [root]);

  return (
    <RootContext value={root}>
      <ThemeProvider colorScheme={appearance === 'system' ? systemScheme : appearance}>
        <ToastProvider>
          <ErrorBoundary FallbackComponent={RecoveryScreen} resetKeys={[session]}>
            {session ? (
              <SessionProvider key={session.userId} session={session}>
                <SignedInNavigator />
              </SessionProvider>
            ) : (
              <SignedOutNavigator />
            )}
          </ErrorBoundary>
        </ToastProvider>
      </ThemeProvider>
    </RootContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
