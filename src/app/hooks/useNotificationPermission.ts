import { useCallback, useEffect, useState } from 'react';

import type { PermissionStatus } from '../../clients/device';
import { logError } from '../../entities/logError';
import { useClients } from '../contexts/RootContext';
import { usePreference } from './usePreference';

type PermissionState = { status: PermissionStatus; canScheduleExactTriggers: boolean };

type NotificationPermission = PermissionState & {
  /** False once the system prompt has appeared. From then on only the system settings change the permission. */
  canRequest: boolean;
  requestPermission: () => void;
};

/** Reads the permissions again whenever the app returns from the system settings. Both count as granted until read. */
export function useNotificationPermission(): NotificationPermission {
  const { pushGateway, appState } = useClients();
  const [prompt, setPrompt] = usePreference('notificationPrompt');
  const [state, setState] = useState<PermissionState>({ status: 'granted', canScheduleExactTriggers: true });

  useEffect(() => {
    function readPermissions(): void {
      Promise.all([pushGateway.getPermission(), pushGateway.canScheduleExactTriggers()])
        .then(([status, canScheduleExactTriggers]) => setState({ status, canScheduleExactTriggers }))
        .catch(logError);
    }

    readPermissions();
    return appState.subscribe(readPermissions);
  }, [pushGateway, appState, prompt]);

  const requestPermission = useCallback(() => {
    pushGateway.requestPermission().then(() => setPrompt('requested'), logError);
  }, [pushGateway, setPrompt]);

  return { ...state, canRequest: state.status === 'denied' && prompt !== 'requested', requestPermission };
}
