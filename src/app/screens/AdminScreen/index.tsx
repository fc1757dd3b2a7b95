import { BackHeader } from '../../components/BackHeader';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { Screen } from '../../components/Screen';
import { UnavailableState } from '../../components/UnavailableState';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { AddUserButton } from './AddUserButton';
import { AdminSections } from './AdminSections';

export function AdminScreen({ navigation, route }: ScreenProps<'Admin'>) {
  const isAdministrator = useCurrentUser().role === 'admin';
  return (
    <Screen>
      <BackHeader title="Admin" onBack={navigation.goBack} actions={isAdministrator && <AddUserButton />} />
      <ConnectedOfflineBanner />
      {isAdministrator ? (
        <AdminSections
          section={route.params?.section === 'deletionRequests' ? 'deletionRequests' : 'users'}
          onSelectSection={(section) => navigation.setParams({ section })}
        />
      ) : (
        <UnavailableState reason="noAccess" message="Only administrators can open this." onBack={navigation.goBack} />
      )}
    </Screen>
  );
}
