import AdminIcon from '@material-symbols/svg-400/rounded/admin_panel_settings.svg';
import { useNavigation } from '@react-navigation/native';

import { listOpenRequests } from '../../../entities/account/deletionRequests';
import { formatCount } from '../../../entities/text';
import { CountBadge } from '../../components/CountBadge';
import { ListRow } from '../../components/ListRow';
import { useCollection } from '../../hooks/useCache';

export function AdminRow() {
  const navigation = useNavigation();
  const requestCount = listOpenRequests(useCollection('deletionRequests')).length;
  return (
    <ListRow
      title="Admin"
      aria-label={requestCount > 0 ? `Admin, ${formatCount(requestCount, 'deletion request')}` : 'Admin'}
      icon={AdminIcon}
      trailing={<CountBadge count={requestCount} tone="alert" />}
      hasChevron
      onPress={() => navigation.navigate('Admin')}
    />
  );
}
