import moment from 'moment';
import { useEffect, useState } from 'react';

type Props = { isOnline: boolean };

const signalBarHeights = [4, 6.5, 9, 12];
const clockIntervalMs = 10_000;

/** Draws the phone's status bar and home indicator over the app. */
export function SystemBars({ isOnline }: Props) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), clockIntervalMs);
    return () => clearInterval(interval);
  }, []);

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" data-time={moment(now).format('H:mm')}>
        <svg viewBox="0 0 53 12">
          <g opacity={isOnline ? 1 : 0.25}>
            {signalBarHeights.map((height, index) => (
              <rect key={height} x={index * 5} y={12 - height} width="3.2" height={height} rx="1" />
            ))}
          </g>
          <rect x="26.5" y="0.5" width="23" height="11" rx="3.5" fill="none" stroke="currentColor" opacity="0.4" />
          <rect x="28.5" y="2.5" width="16" height="7" rx="1.8" />
          <rect x="51" y="4" width="1.5" height="4" rx="0.75" opacity="0.4" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
