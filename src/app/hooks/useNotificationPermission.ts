import { useCallback, useEffect, useState } from 'react';

import { logError } from '../../entities/logError';
import { useClients } from '../contexts/RootContext';
import { usePreference } from './usePreference';

type PermissionState = { isGranted: boolean; canScheduleExactTriggers: boolean };

type NotificationPermission = PermissionState & {
  /** False once the system prompt has appeared. From then on only the system settings change the permission. */
  canRequest: boolean;
  requestPermission: () => void;
};

/** Reads the permissions again whenever the app returns from the system settings. Both count as granted until read. */
export function useNotificationPermission(): NotificationPermission {
  const { pushGateway, appState } = useClients();
  const [prompt, setPrompt] = usePreference('notificationPrompt');
  const [state, setState] = useState<PermissionState>({ isGranted: true, canScheduleExactTriggers: true });

  useEffect(() => {
    function readPermissions(): void {
      Promise.all([pushGateway.hasPermission(), pushGateway.canScheduleExactTriggers()])
        .then(([isGranted, canScheduleExactTriggers]) => setState({ isGranted, canScheduleExactTriggers }))
        .catch(logError);
    }

    readPermissions();
    return appState.subscribe(readPermissions);
  }, [pushGateway, appState, prompt]);

  const requestPermission = useCallback(() => {
    pushGateway.requestPermission().then(() => setPrompt('requested'), logError);
  }, [pushGateway, setPrompt]);

  return { ...state, canRequest: prompt !== 'requested', requestPermission };
}
