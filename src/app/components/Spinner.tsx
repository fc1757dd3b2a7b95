import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';

type Props = { size?: number; color?: ColorName };

export function Spinner({ size = 20, color = 'accent' }: Props) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" size={size} color={colors[color]} />;
}
