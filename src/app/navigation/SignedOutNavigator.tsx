import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { createLazyScreen } from './createLazyScreen';
import type { SignedOutParams } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const RequestCodeScreen = createLazyScreen(
  async () => (await import('../screens/RequestCodeScreen')).RequestCodeScreen,
);
const SetPasswordScreen = createLazyScreen(
  async () => (await import('../screens/SetPasswordScreen')).SetPasswordScreen,
);
const SignInScreen = createLazyScreen(async () => (await import('../screens/SignInScreen')).SignInScreen);

const Stack = createNativeStackNavigator<SignedOutParams>();

export function SignedOutNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
        <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
