import { View } from 'react-native';
import Svg from 'react-native-svg';

import { getNamedSwatch } from '../../styles/palette';
import { useFieldColor } from '../../styles/surface';
import { useTheme } from '../../styles/theme';
import { drawings } from './drawings';

export type IllustrationName = keyof typeof drawings;

type Props = { name: IllustrationName };

export function Illustration({ name }: Props) {
  const { colors, scheme } = useTheme();
  const shape = useFieldColor();
  return (
    <View aria-hidden>
      <Svg width={120} height={100} viewBox="0 0 120 100" fill="none" strokeLinecap="round" strokeLinejoin="round">
        {drawings[name]({
          shape,
          line: colors.textSecondary,
          faintLine: colors.switchTrack,
          getFill: (swatchName) => getNamedSwatch(swatchName, scheme).fill,
        })}
      </Svg>
    </View>
  );
}
