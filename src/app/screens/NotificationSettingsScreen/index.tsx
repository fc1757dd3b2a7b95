import AlarmIcon from '@material-symbols/svg-400/rounded/alarm.svg';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../entities/errorMessages';
import { logError } from '../../../entities/logError';
import type { NotificationKind } from '../../../entities/notifications/notice';
import { getNotificationSettings, type NotificationSettings } from '../../../entities/notifications/settings';
import { filterWrites } from '../../../entities/writes';
import { enqueueWrite } from '../../../usecases/queue/enqueueWrite';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { FailedWriteRow } from '../../components/FailedWriteRow';
import { FormScrollView } from '../../components/FormScrollView';
import { ListSection } from '../../components/ListSection';
import { NoticeBanner } from '../../components/NoticeBanner';
import { NotificationsOffBanner } from '../../components/NotificationsOffBanner';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useSession } from '../../contexts/SessionContext';
import { useHasSynced } from '../../hooks/useCache';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';
import { TestNotificationButton } from './TestNotificationButton';

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>) {
  const session = useSession();
  const snapshot = useSnapshot();
  const hasSynced = useHasSynced();
  const { status, canScheduleExactTriggers } = useNotificationPermission();
  const settings = getNotificationSettings(snapshot);
  const queuedWrite = filterWrites(snapshot.writes, 'saveNotificationSettings').at(-1);
  const save = useMutation({
    mutationFn: (changes: Partial<NotificationSettings>) =>
      enqueueWrite(
        session,
        { kind: 'saveNotificationSettings', settings: { ...settings, ...changes } },
        { threadKey: 'notificationSettings', label: 'Notification settings', replacesQueued: true },
      ),
  });

  function renderSwitch(title: string, ...kinds: NotificationKind[]) {
    const otherKinds = settings.disabledKinds.filter((kind) => !kinds.includes(kind));
    return (
      <SwitchRow
        title={title}
        value={otherKinds.length === settings.disabledKinds.length}
        disabled={!hasSynced}
        onValueChange={(isOn) => save.mutate({ disabledKinds: isOn ? otherKinds : [...otherKinds, ...kinds] })}
      />
    );
  }

  return (
    <Screen grouped>
      <BackHeader title="Notifications" onBack={navigation.goBack} />
      <ConnectedOfflineBanner />
      <FormScrollView contentStyle={styles.content}>
        <NotificationsOffBanner />
        {status === 'granted' && !canScheduleExactTriggers && (
          <NoticeBanner
            tone="warning"
            icon={AlarmIcon}
            title="Reminders may be late"
            message="Allow alarms and reminders, so that they arrive on the minute while the app is closed."
            actions={[
              {
                label: 'Open settings',
                onPress: () => void session.clients.permissions.openSettings('alarms').catch(logError),
              },
            ]}
          />
        )}
        {save.error && <NoticeBanner tone="danger" title="Not saved" message={getErrorMessage(save.error)} />}
        {queuedWrite && <FailedWriteRow write={queuedWrite} title="Not saved" />}
        <ListSection title="Appointments">
          {renderSwitch('Reminders', 'reminder')}
          {renderSwitch('Invitations', 'invitation')}
          {renderSwitch('Changes', 'changed')}
          {renderSwitch('Cancellations', 'cancelled', 'removed')}
        </ListSection>
        <ListSection title="Community">
          {renderSwitch('Chat messages', 'message')}
          {renderSwitch('Group posts', 'groupPost')}
          {renderSwitch('Meetings', 'meeting')}
          {renderSwitch('News', 'news')}
          {snapshot.account.role === 'admin' && renderSwitch('Deletion requests', 'deletionRequest')}
        </ListSection>
        <ListSection footer="If an invitation or a change for the next 48 hours does not reach your phone within 10 minutes, you get it by e-mail.">
          <SwitchRow
            title="E-mail"
            value={settings.emailEnabled}
            disabled={!hasSynced}
            onValueChange={(emailEnabled) => save.mutate({ emailEnabled })}
          />
        </ListSection>
        <TestNotificationButton hasPermission={status === 'granted'} />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});
