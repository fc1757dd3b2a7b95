import { MissingThreadScreen } from '../../components/threads/MissingThreadScreen';
import { useEntity, useHasSynced } from '../../hooks/useCache';
import type { ScreenProps } from '../../navigation/types';
import { GroupDetail } from './GroupDetail';

export function GroupDetailScreen({ route, navigation }: ScreenProps<'GroupDetail'>) {
  const group = useEntity('groups', route.params.groupId);
  const hasSynced = useHasSynced();
  if (!group || !hasSynced) return <MissingThreadScreen noun="group" onBack={navigation.goBack} />;
  return <GroupDetail key={group.id} group={group} />;
}
