import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParams } from './types';

export const Stack = createNativeStackNavigator<StackParams>();

type RootStack = typeof Stack;

// Gives `useNavigation` the routes' types.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStack {}
}
