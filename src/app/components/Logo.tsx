import { View } from 'react-native';

import LogoImage from '../assets/logo.svg';

type Props = { size?: number };

export function Logo({ size = 64 }: Props) {
  return (
    <View aria-hidden>
      <LogoImage width={size} height={size} />
    </View>
  );
}
