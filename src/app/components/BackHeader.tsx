import BackIcon from '@material-symbols/svg-400/rounded/chevron_left.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  onBack: () => void;
  title?: string;
  /** Replaces the centred title with left-aligned content, such as an avatar and a name. */
  children?: ReactNode;
  actions?: ReactNode;
};

/** The header of a pushed screen. */
export function BackHeader({ onBack, title, children, actions }: Props) {
  return (
    <View style={styles.header}>
      <IconButton icon={BackIcon} label="Back" size={30} onPress={onBack} />
      <View style={styles.content}>
        {children}
        {!!title && (
          <Text
            role="heading"
            variant="headline"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  content: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
