import { View } from 'react-native';

import { radius, shadows, spacing } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { Button } from '../../Button';
import { Spinner } from '../../Spinner';
import { Text } from '../../Text';
import type { ThreadHistory } from './useThreadHistory';

type Props = { history: ThreadHistory };

const MESSAGES = { offline: 'Older history needs a connection', failed: 'Older history did not load' };

/** Floats over the list. As a list header it would move the entries when a page replaces it. */
export function HistoryStatus({ history: { status, retry } }: Props) {
  const styles = useStyles();
  if (status === 'idle') return null;

  return (
    <View style={styles.status}>
      {status === 'loading' ? (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      ) : (
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text}>
          {MESSAGES[status]}
        </Text>
      )}
      {status === 'failed' && <Button compact variant="text" label="Try again" onPress={retry} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: {
    position: 'absolute',
    top: spacing.sm,
    maxWidth: '92%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  spinner: { padding: spacing.sm },
  text: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
