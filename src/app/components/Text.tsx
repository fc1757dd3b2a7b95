import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';
import { fontFamilies, textStyles, type FontWeight, type TextVariant } from '../styles/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', weight, align, style, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
