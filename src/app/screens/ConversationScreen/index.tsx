import { Screen } from '../../components/Screen';

export function ConversationScreen() {
  return <Screen>{null}</Screen>;
}
