import { createContext, useContext } from 'react';

import type { Clients } from '../../clients/clients';
import type { Root } from '../../usecases/session/root';

export const RootContext = createContext<Root | null>(null);

export function useRoot(): Root {
  const root = useContext(RootContext);
  if (!root) throw new Error('useRoot requires an enclosing RootContext');
  return root;
}

export function useClients(): Clients {
  return useRoot().clients;
}
