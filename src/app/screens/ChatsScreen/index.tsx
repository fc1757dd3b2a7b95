import { Screen } from '../../components/Screen';

export function ChatsScreen() {
  return <Screen>{null}</Screen>;
}
