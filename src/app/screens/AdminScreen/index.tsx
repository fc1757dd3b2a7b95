import { Screen } from '../../components/Screen';

export function AdminScreen() {
  return <Screen>{null}</Screen>;
}
