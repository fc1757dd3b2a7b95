import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../clients/device';

const NATIVE_PERMISSIONS: Record<PermissionName, Permission> =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** On Android only `request` reports `blocked`. */
export const nativePermissions: Permissions = {
  check: async (name) => STATUSES[await check(NATIVE_PERMISSIONS[name])],
  request: async (name) => STATUSES[await request(NATIVE_PERMISSIONS[name])],
  openSettings,
};
