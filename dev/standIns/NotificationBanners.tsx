import './notificationBanners.css';

import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { PushMessage } from '../../src/clients/pushGateway';
import type { Notice } from '../../src/entities/notifications/notice';
import type { StandInControls } from './createStandIns';

const BANNER_DURATION_MS = 6000;

type BannerProps = { notice: Notice; onPress(message: PushMessage): void };

function Banner({ notice, onPress }: BannerProps) {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  return (
    <div role="alert" data-testid="notification-banner" className="notification-banner">
      <button className="notification-content" onClick={() => onPress({ notice, action: 'open' })}>
        <small>Skillyard · now</small>
        <strong>{notice.title}</strong>
        <span>{notice.body}</span>
      </button>
      <button className="notification-dismiss" aria-label="Dismiss notification" onClick={() => setIsVisible(false)}>
        ×
      </button>
      {notice.invitationAppointmentId && (
        <div className="notification-actions">
          <button onClick={() => onPress({ notice, action: 'accept' })}>Accept</button>
          <button onClick={() => onPress({ notice, action: 'decline' })}>Decline</button>
        </div>
      )}
    </div>
  );
}

/** Shows the notice that alerted last as the phone's heads-up banner. */
export function NotificationBanners({ controls }: { controls: StandInControls }) {
  const { displayed, history } = useStore(controls.notifications);
  const notice = history.at(-1);
  if (!notice || !displayed.includes(notice)) return null;

  return <Banner key={history.length} notice={notice} onPress={controls.pressNotice} />;
}
