import { Screen } from '../../components/Screen';

export function CalendarScreen() {
  return <Screen>{null}</Screen>;
}
