import { updateGroup } from '../../../usecases/groups/management';
import { GroupForm } from '../../components/groups/GroupForm';
import { MissingThreadScreen } from '../../components/threads/MissingThreadScreen';
import { useSession } from '../../contexts/SessionContext';
import { useEntity } from '../../hooks/useCache';
import type { ScreenProps } from '../../navigation/types';

export function EditGroupScreen({ route, navigation }: ScreenProps<'EditGroup'>) {
  const session = useSession();
  const group = useEntity('groups', route.params.groupId);
  if (!group) return <MissingThreadScreen noun="group" onBack={navigation.popToTop} />;

  return (
    <GroupForm
      title="Edit group"
      submitLabel="Save"
      initialValues={{ name: group.name, description: group.description ?? '' }}
      onSubmit={(fields) => updateGroup(session, group.id, fields)}
      onSaved={navigation.goBack}
    />
  );
}
