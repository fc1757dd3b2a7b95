import { Screen } from '../../components/Screen';

export function AppointmentDetailScreen() {
  return <Screen>{null}</Screen>;
}
