import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { UnavailableState } from '../../components/UnavailableState';
import { useSession } from '../../contexts/SessionContext';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';

type Props = { onBack: () => void };

const LINE_WIDTHS = ['85%', '45%', '55%', '50%'] as const;

/** A link can arrive before its appointment does, so only a successful sync proves that the appointment is gone. */
export function MissingAppointment({ onBack }: Props) {
  const session = useSession();
  const [syncStatus, setSyncStatus] = useState<'running' | 'succeeded' | 'failed'>('running');

  useEffect(() => {
    if (syncStatus !== 'running') return;
    void session
      .synchronize()
      .then(() => setSyncStatus(session.connection.getState().isOnline ? 'succeeded' : 'failed'));
  }, [session, syncStatus]);

  if (syncStatus === 'failed') {
    return (
      <ErrorState
        title="No connection"
        message="This appointment is not on your phone yet."
        onRetry={() => setSyncStatus('running')}
      />
    );
  }
  if (syncStatus === 'succeeded') {
    return <UnavailableState reason="removed" message="Only its organiser and invitees can open it." onBack={onBack} />;
  }
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="60%" height={26} />
      {LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={16} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, paddingHorizontal: SCREEN_PADDING },
});
