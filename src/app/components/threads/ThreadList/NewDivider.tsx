import { View } from 'react-native';

import { SCREEN_PADDING, spacing } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { Text } from '../../Text';

export function NewDivider() {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text role="heading" variant="label" color="accent">
        New
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.sm,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
