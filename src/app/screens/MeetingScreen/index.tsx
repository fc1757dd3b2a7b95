import { Screen } from '../../components/Screen';

export function MeetingScreen() {
  return <Screen>{null}</Screen>;
}
