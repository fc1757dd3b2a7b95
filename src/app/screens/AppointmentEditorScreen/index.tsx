import { Screen } from '../../components/Screen';

export function AppointmentEditorScreen() {
  return <Screen>{null}</Screen>;
}
