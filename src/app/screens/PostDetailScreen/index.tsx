import { Screen } from '../../components/Screen';

export function PostDetailScreen() {
  return <Screen>{null}</Screen>;
}
