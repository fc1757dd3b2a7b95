import 'react-native-get-random-values';

import { API_URL } from '@env';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createNativeClients } from './src/infrastructures/createNativeClients';
import { createRootComponent } from './src/main';

// Created outside the component provider, because background events start the app without a window.
const RootComponent = createRootComponent(createNativeClients(API_URL));

AppRegistry.registerComponent(appName, () => RootComponent);
