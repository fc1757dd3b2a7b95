import NewGroupIcon from '@material-symbols/svg-400/rounded/group_add.svg';
import { useNavigation } from '@react-navigation/native';

import { isEmployee } from '../../../entities/people';
import { Button } from '../../components/Button';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { EmptyState } from '../../components/EmptyState';
import { FirstSyncPlaceholder } from '../../components/FirstSyncPlaceholder';
import { LargeTitleHeader } from '../../components/LargeTitleHeader';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useCollection, useHasSynced } from '../../hooks/useCache';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { GroupList } from './GroupList';

export function GroupsScreen() {
  const navigation = useNavigation();
  const canCreate = isEmployee(useCurrentUser().role);
  const groups = useCollection('groups');
  const hasSynced = useHasSynced();
  const openNewGroup = () => navigation.navigate('NewGroup');

  function renderContent() {
    if (!hasSynced) {
      return <FirstSyncPlaceholder skeleton={<ListSkeleton rowCount={4} />} errorTitle="Your groups did not load" />;
    }
    if (groups.size > 0) return <GroupList />;
    return (
      <EmptyState
        illustration="groups"
        title="No groups yet"
        message={
          canCreate
            ? 'Give a class or a project its own place for posts and meetings.'
            : 'When a trainer adds you to a group, it appears here.'
        }
        action={canCreate ? { label: 'Create a group', onPress: openNewGroup } : undefined}
      />
    );
  }

  return (
    <Screen hasTabBar>
      <LargeTitleHeader
        title="Groups"
        actions={
          canCreate && <Button compact variant="tonal" icon={NewGroupIcon} label="New group" onPress={openNewGroup} />
        }
      />
      <ConnectedOfflineBanner />
      {renderContent()}
    </Screen>
  );
}
