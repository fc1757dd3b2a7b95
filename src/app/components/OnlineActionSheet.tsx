import type { ComponentProps } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { ActionSheet, type SheetAction } from './ActionSheet';

export type OnlineAction = SheetAction & { worksOffline?: boolean };

type Props = Omit<ComponentProps<typeof ActionSheet>, 'actions'> & { actions: OnlineAction[] };

const OFFLINE_PROPS = { disabled: true, description: 'Needs a connection' };

/** An `ActionSheet` whose actions are disabled while offline, and say why. */
export function OnlineActionSheet({ actions, ...sheetProps }: Props) {
  const isOnline = useIsOnline();
  return (
    <ActionSheet
      {...sheetProps}
      actions={actions.map(({ worksOffline, ...action }) =>
        isOnline || worksOffline ? action : { ...action, ...OFFLINE_PROPS },
      )}
    />
  );
}
