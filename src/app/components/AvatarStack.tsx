import { View } from 'react-native';

import { radius } from '../styles/metrics';
import { useSurfaceColor } from '../styles/surface';
import { createThemedStyles } from '../styles/theme';
import { Avatar, type AvatarSubject } from './Avatar';
import { Text } from './Text';

type Props = {
  people: AvatarSubject[];
  /** Includes people who are not in `people`; they are counted in the "+n" at the end. */
  totalCount?: number;
};

const AVATAR_SIZE = 24;

export function AvatarStack({ people, totalCount = people.length }: Props) {
  const styles = useStyles();
  const ringStyle = [styles.ring, { backgroundColor: useSurfaceColor() }];
  const remainingCount = totalCount - people.length;
  return (
    <View aria-hidden style={styles.stack}>
      {people.map((person, index) => (
        <View key={index} style={ringStyle}>
          <Avatar {...person} size={AVATAR_SIZE} />
        </View>
      ))}
      {remainingCount > 0 && (
        <View style={ringStyle}>
          <View style={styles.remainder}>
            <Text variant="micro" color="textSecondary" allowFontScaling={false}>
              +{remainingCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { flexDirection: 'row', paddingLeft: 8 },
  ring: { marginLeft: -8, padding: 1.5, borderRadius: radius.pill },
  remainder: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
}));
