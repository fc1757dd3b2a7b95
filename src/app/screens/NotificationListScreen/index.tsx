import ReadAllIcon from '@material-symbols/svg-400/rounded/done_all.svg';
import SettingsIcon from '@material-symbols/svg-400/rounded/settings.svg';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { logError } from '../../../entities/logError';
import type { Notification } from '../../../entities/notifications/notice';
import { listNotifications, listUnreadNotifications } from '../../../entities/notifications/notifications';
import { markNotificationsRead } from '../../../usecases/notifications/markNotificationsRead';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { EmptyState } from '../../components/EmptyState';
import { FailedWriteRow } from '../../components/FailedWriteRow';
import { IconButton } from '../../components/IconButton';
import { NotificationsOffBanner } from '../../components/NotificationsOffBanner';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useRoot } from '../../contexts/RootContext';
import { useSession } from '../../contexts/SessionContext';
import { useHasSynced } from '../../hooks/useCache';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/metrics';
import { NotificationRow } from './NotificationRow';

const MAX_LABEL_LENGTH = 80;

function abbreviate(label: string): string {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH ? `${characters.slice(0, MAX_LABEL_LENGTH).join('')}…` : label;
}

export function NotificationListScreen({ navigation }: ScreenProps<'NotificationList'>) {
  const root = useRoot();
  const session = useSession();
  const snapshot = useSnapshot();
  const hasSynced = useHasSynced();
  const unreadNotifications = new Set(listUnreadNotifications(snapshot));

  function openNotification({ id, link }: Notification): void {
    markNotificationsRead(session, (notification) => notification.id === id).catch(logError);
    root.navigation.setState({ pendingLink: link });
  }

  const headerActions = (
    <>
      <IconButton
        icon={ReadAllIcon}
        label="Mark all as read"
        disabled={unreadNotifications.size === 0}
        onPress={() => void markNotificationsRead(session, () => true).catch(logError)}
      />
      <IconButton
        icon={SettingsIcon}
        label="Notification settings"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );

  // A refused write is listed here too, because the screen on which it was made may no longer be reachable.
  const warnings = (
    <>
      <NotificationsOffBanner style={styles.warning} />
      {snapshot.writes.map((write) => (
        <FailedWriteRow
          key={write.writeId}
          write={write}
          title={`Not sent: ${abbreviate(write.label ?? '')}`}
          style={styles.warning}
        />
      ))}
    </>
  );

  const placeholder = hasSynced ? (
    <EmptyState
      inline
      illustration="bell"
      title="No notifications"
      message="Invitations, changes and reminders appear here."
    />
  ) : (
    <ListSkeleton avatarSize={40} />
  );

  return (
    <Screen>
      <BackHeader title="Notifications" onBack={navigation.goBack} actions={headerActions} />
      <ConnectedOfflineBanner />
      <FlashList
        {...usePullToRefresh()}
        data={listNotifications(snapshot)}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={warnings}
        ListEmptyComponent={placeholder}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            isUnread={unreadNotifications.has(item)}
            snapshot={snapshot}
            onPress={() => openNotification(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
