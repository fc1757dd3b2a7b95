import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';

/** An SVG imported from `@material-symbols/svg-400/rounded`. */
export type IconSource = ComponentType<SvgProps>;

type Props = { source: IconSource; size?: number; color?: ColorName };

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({ source: Source, size = 24, color = 'text' }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source width={size} height={size} fill={colors[color]} />
    </View>
  );
}
