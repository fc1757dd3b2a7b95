import GroupIcon from '@material-symbols/svg-400/rounded/group.svg';
import { Image, StyleSheet, View } from 'react-native';

import { getInitials } from '../../entities/text';
import { useTheme } from '../styles/theme';
import { getInitialsStyle } from '../styles/typography';
import { Icon } from './Icon';
import { Text } from './Text';

/** What an avatar shows. `id` selects the colour. */
export type AvatarSubject = { id: string; name: string; photoUrl?: string | null };

type Props = AvatarSubject & {
  /** A person is a disc with initials, a group a rounded square, a group chat a disc with an icon. */
  kind?: 'person' | 'group' | 'groupChat';
  size?: number;
};

const MIN_SIZE_FOR_TWO_INITIALS = 30;

/** Decorative: the name is always written beside it. The initials show until the photo has loaded. */
export function Avatar({ id, name, photoUrl, kind = 'person', size = 40 }: Props) {
  const { getSwatch } = useTheme();
  const letterCount = kind === 'person' && size >= MIN_SIZE_FOR_TWO_INITIALS ? 2 : 1;
  const shape = { width: size, height: size, borderRadius: size * (kind === 'group' ? 0.3 : 0.5) };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: getSwatch(id).fill }]}>
      {kind === 'groupChat' ? (
        <Icon source={GroupIcon} size={size / 2} />
      ) : (
        <Text allowFontScaling={false} style={getInitialsStyle(size)}>
          {getInitials(name, letterCount)}
        </Text>
      )}
      {!!photoUrl && <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
