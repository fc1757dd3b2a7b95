import { Screen } from '../../components/Screen';

export function CalendarLinkScreen() {
  return <Screen>{null}</Screen>;
}
