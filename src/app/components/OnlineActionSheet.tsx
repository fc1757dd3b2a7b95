import type { ComponentProps } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { ActionSheet } from './ActionSheet';

const OFFLINE_PROPS = { disabled: true, description: 'Needs a connection' };

/** An `ActionSheet` whose actions are disabled while offline, and say why. */
export function OnlineActionSheet({ actions, ...sheetProps }: ComponentProps<typeof ActionSheet>) {
  const isOnline = useIsOnline();
  return (
    <ActionSheet
      {...sheetProps}
      actions={isOnline ? actions : actions.map((action) => ({ ...action, ...OFFLINE_PROPS }))}
    />
  );
}
