import { useEffect, useState } from 'preact/hooks';

import { formatCount } from '../../src/entities/text';
import { formatElapsedTime } from '../labels';
import { IconButton } from './IconButton';

type Props = { title: string; startedAt: number; peerCount: number; cameraOn: boolean; onSwitchCamera(): void };

export function CallHeader({ title, startedAt, peerCount, cameraOn, onSwitchCamera }: Props) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <header class="call-header">
      <div>
        <h1 class="truncated">{title}</h1>
        <p>
          {formatCount(peerCount, 'person', 'people')} · {formatElapsedTime(now - startedAt)}
        </p>
      </div>
      <IconButton icon="switchCamera" label="Switch camera" disabled={!cameraOn} onClick={onSwitchCamera} />
    </header>
  );
}
