import { StyleSheet } from 'react-native';

import { formatCount } from '../../../entities/text';
import { MAX_TEXT_LENGTH } from '../../../entities/threads/entries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { Text } from '../Text';

type Props = { characterCount: number };

const WARNING_MARGIN = 200;

/** Appears when the composer's text is near or over the limit. */
export function LengthNotice({ characterCount }: Props) {
  const remainingCount = MAX_TEXT_LENGTH - characterCount;
  const isTooLong = remainingCount < 0;
  useAnnouncement(isTooLong ? 'Too long to send' : undefined);
  if (remainingCount > WARNING_MARGIN) return null;

  return (
    <Text
      variant="label"
      color={isTooLong ? 'danger' : 'textSecondary'}
      align="right"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.notice}
    >
      {isTooLong
        ? `Too long to send. Remove ${formatCount(-remainingCount, 'character')}.`
        : `${formatCount(remainingCount, 'character')} left`}
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.xs },
});
