import { useCallback, useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '../../../clients/device';
import { logError } from '../../../entities/logError';
import { useClients } from '../../contexts/RootContext';

export type GrantedPermissions = Record<PermissionName, boolean>;

/** One after the other, because a phone shows one prompt at a time. */
async function collectPermissions(
  getStatus: (name: PermissionName) => Promise<PermissionStatus>,
): Promise<GrantedPermissions> {
  try {
    return {
      microphone: (await getStatus('microphone')) === 'granted',
      camera: (await getStatus('camera')) === 'granted',
    };
  } catch (error) {
    logError(error);
    return { microphone: false, camera: false };
  }
}

/** Requests both permissions once. `granted` is undefined until the user has answered; `recheck` never prompts. */
export function useMediaPermissions(): { granted: GrantedPermissions | undefined; recheck(): void } {
  const { permissions } = useClients();
  const [granted, setGranted] = useState<GrantedPermissions>();

  useEffect(() => {
    void collectPermissions(permissions.request).then(setGranted);
  }, [permissions]);

  const recheck = useCallback(() => void collectPermissions(permissions.check).then(setGranted), [permissions]);
  return { granted, recheck };
}
