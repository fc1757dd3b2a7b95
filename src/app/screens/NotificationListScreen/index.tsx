import { Screen } from '../../components/Screen';

export function NotificationListScreen() {
  return <Screen>{null}</Screen>;
}
