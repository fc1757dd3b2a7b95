import { Screen } from '../../components/Screen';

export function GroupsScreen() {
  return <Screen>{null}</Screen>;
}
