import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, spacing } from '../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { Text } from './Text';

type Props = { title: string; actions?: ReactNode };

/** The header of a tab screen. */
export function LargeTitleHeader({ title, actions }: Props) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: SCREEN_PADDING,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  title: { flexGrow: 1, marginRight: spacing.sm },
});
