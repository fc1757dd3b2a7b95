import { Screen } from '../../components/Screen';

export function GroupDetailScreen() {
  return <Screen>{null}</Screen>;
}
