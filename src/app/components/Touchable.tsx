import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../styles/theme';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & { children?: ReactNode };

/** A pressable area with the platform's pressed feedback, clipped to its border radius. */
export function Touchable({ role = 'button', children, ...touchableProps }: Props) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...touchableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
