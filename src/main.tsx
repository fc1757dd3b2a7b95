import type { ComponentType } from 'react';

import { App } from './app/App';
import type { Clients } from './clients/clients';
import { launchApp } from './usecases/launchApp';

/** The composition root: starts the app on `clients` and returns the component that shows it. */
export function createRootComponent(clients: Clients): ComponentType {
  const rootPromise = launchApp(clients);

  return function RootComponent() {
    return <App rootPromise={rootPromise} />;
  };
}
