import { useStore } from 'zustand';

import type { DeviceStore } from '../standIns/device';
import { Switch } from './Switch';

type Props = { device: DeviceStore };

const permissionLabels = [
  ['notifications', 'Notifications'],
  ['exactAlarms', 'Exact alarms'],
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
] as const;

export function DeviceControls({ device }: Props) {
  const { isOnline, permissions } = useStore(device);

  return (
    <section>
      <h2>Connection and permissions</h2>
      <Switch label="Offline" isOn={!isOnline} onChange={(isOffline) => device.setState({ isOnline: !isOffline })} />
      {permissionLabels.map(([name, label]) => (
        <Switch
          key={name}
          label={label}
          isOn={permissions[name] === 'granted'}
          onChange={(isOn) =>
            device.setState({ permissions: { ...permissions, [name]: isOn ? 'granted' : 'blocked' } })
          }
        />
      ))}
    </section>
  );
}
