import CloudOffIcon from '@material-symbols/svg-400/rounded/cloud_off.svg';
import { View } from 'react-native';

import { formatTimestamp, type DateInput } from '../../entities/dates';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useNow } from '../hooks/useNow';
import { spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { lastSyncedAt: DateInput | null | undefined };

export function OfflineBanner({ lastSyncedAt }: Props) {
  const styles = useStyles();
  const now = useNow();
  useAnnouncement('Offline');
  return (
    <View role="status" style={styles.banner}>
      <Icon source={CloudOffIcon} size={17} color="textSecondary" />
      <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        Offline
      </Text>
      {!!lastSyncedAt && (
        <Text variant="label" weight="regular" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Last updated {formatTimestamp(lastSyncedAt, now)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    backgroundColor: colors.track,
  },
}));
