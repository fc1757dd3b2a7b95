import { Divider as PaperDivider } from 'react-native-paper';

type Props = { inset?: number };

export function Divider({ inset = 0 }: Props) {
  return <PaperDivider bold style={{ marginLeft: inset }} />;
}
