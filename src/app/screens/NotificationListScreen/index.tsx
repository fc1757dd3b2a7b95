import SettingsIcon from '@material-symbols/svg-400/rounded/settings.svg';
import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet } from 'react-native';

import { logError } from '../../../entities/logError';
import type { Notification } from '../../../entities/notifications/notice';
import { listNotifications, listUnreadNotifications } from '../../../entities/notifications/notifications';
import { markNotificationsRead } from '../../../usecases/notifications/markNotificationsRead';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useRoot } from '../../contexts/RootContext';
import { useSession } from '../../contexts/SessionContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { ScreenProps } from '../../navigation/types';
import { EmptyList } from './EmptyList';
import { ListHeader } from './ListHeader';
import { NotificationRow } from './NotificationRow';

export function NotificationListScreen({ navigation }: ScreenProps<'NotificationList'>) {
  const root = useRoot();
  const session = useSession();
  const snapshot = useSnapshot();
  const refreshProps = usePullToRefresh();
  const notifications = listNotifications(snapshot);
  const unreadNotifications = new Set(listUnreadNotifications(snapshot));
  const header = <ListHeader writes={snapshot.writes} unreadCount={unreadNotifications.size} />;

  function openNotification({ id, link }: Notification): void {
    markNotificationsRead(session, (notification) => notification.id === id).catch(logError);
    root.navigation.setState({ pendingLink: link });
  }

  return (
    <Screen>
      <BackHeader
        title="Notifications"
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={SettingsIcon}
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <ConnectedOfflineBanner />
      {notifications.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          {header}
          <EmptyList />
        </ScrollView>
      ) : (
        <FlashList
          {...refreshProps}
          data={notifications}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <NotificationRow
              notification={item}
              isUnread={unreadNotifications.has(item)}
              snapshot={snapshot}
              onPress={() => openNotification(item)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingBottom: 56 },
});
