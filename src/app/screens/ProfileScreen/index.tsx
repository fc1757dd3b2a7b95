import LinkIcon from '@material-symbols/svg-400/rounded/link.svg';
import LockIcon from '@material-symbols/svg-400/rounded/lock.svg';
import NotificationsIcon from '@material-symbols/svg-400/rounded/notifications.svg';
import { useNavigation } from '@react-navigation/native';

import { version } from '../../../../package.json';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { FormScrollView } from '../../components/FormScrollView';
import { LargeTitleHeader } from '../../components/LargeTitleHeader';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { NotificationsOffBanner } from '../../components/NotificationsOffBanner';
import { Screen } from '../../components/Screen';
import { SignOutRow } from '../../components/SignOutRow';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AdminRow } from './AdminRow';
import { AppearanceRow } from './AppearanceRow';
import { DeletionRow } from './DeletionRow';
import { DownloadRow } from './DownloadRow';
import { ProfileCard } from './ProfileCard';

export function ProfileScreen() {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();

  return (
    <Screen grouped hasTabBar>
      <LargeTitleHeader title="Profile" />
      <ConnectedOfflineBanner />
      <FormScrollView>
        <ProfileCard />
        <NotificationsOffBanner />
        {role === 'admin' && (
          <ListSection>
            <AdminRow />
          </ListSection>
        )}
        <ListSection>
          <ListRow
            title="Notifications"
            icon={NotificationsIcon}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow title="Calendar link" icon={LinkIcon} onPress={() => navigation.navigate('CalendarLink')} />
          <AppearanceRow />
        </ListSection>
        <ListSection footer={isOnline ? undefined : 'These need a connection.'}>
          <ListRow
            title="Change password"
            icon={LockIcon}
            disabled={!isOnline}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <DownloadRow />
          <DeletionRow />
        </ListSection>
        <ListSection>
          <SignOutRow />
        </ListSection>
        <Text variant="caption" color="textSecondary" align="center">
          Skillyard {version}
        </Text>
      </FormScrollView>
    </Screen>
  );
}
