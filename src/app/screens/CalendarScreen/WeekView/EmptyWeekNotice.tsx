import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { radius, spacing } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

type Props = { canCreate: boolean };

/** Floats over the empty grid and lets taps through to its free slots. */
export function EmptyWeekNotice({ canCreate }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.card}>
        <EmptyState
          inline
          illustration="calendar"
          title="No appointments"
          message={canCreate ? 'Tap a free time to add one.' : 'Swipe to see another week.'}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxxl,
    pointerEvents: 'none',
  },
  card: { borderWidth: 1, borderColor: colors.divider, borderRadius: radius.sheet, backgroundColor: colors.background },
}));
