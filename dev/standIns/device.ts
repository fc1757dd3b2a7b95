import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clients } from '../../src/clients/clients';
import type { PermissionName, PermissionStatus } from '../../src/clients/device';

export type DeviceState = {
  isOnline: boolean;
  /** Whether the app is in the foreground. */
  isActive: boolean;
  permissions: Record<PermissionName | 'notifications' | 'exactAlarms', PermissionStatus>;
};

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isActive: true,
    permissions: { notifications: 'granted', exactAlarms: 'granted', camera: 'granted', microphone: 'granted' },
  }));
}

/** Answers the system prompt with "Allow", unless the permission is blocked. */
export function requestPermission(device: DeviceStore, name: keyof DeviceState['permissions']): PermissionStatus {
  const { permissions } = device.getState();
  if (permissions[name] === 'denied') device.setState({ permissions: { ...permissions, [name]: 'granted' } });
  return device.getState().permissions[name];
}

export function createDeviceStandIns(device: DeviceStore): Pick<Clients, 'appState' | 'connectivity' | 'permissions'> {
  return {
    appState: {
      isActive: () => device.getState().isActive,
      // On a phone, a permission changes in a system prompt or in the settings, after which the app becomes active.
      subscribe: (listener) =>
        device.subscribe(({ isActive, permissions }, previous) => {
          if (isActive !== previous.isActive || permissions !== previous.permissions) listener(isActive);
        }),
    },
    connectivity: {
      subscribe: (listener) => {
        listener(device.getState().isOnline);
        return device.subscribe(({ isOnline }, previous) => isOnline !== previous.isOnline && listener(isOnline));
      },
    },
    permissions: {
      check: async (name) => device.getState().permissions[name],
      request: async (name) => requestPermission(device, name),
      openSettings: async () => undefined,
    },
  };
}
