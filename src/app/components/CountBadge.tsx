import { StyleSheet, View } from 'react-native';

import { radius } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { Text } from './Text';

type Props = {
  count: number;
  /** `alert` is red, for the tab bar; `muted` is grey, for muted threads. */
  tone?: 'accent' | 'alert' | 'muted';
};

const MAX_COUNT = 99;

const BADGE_COLORS = {
  accent: { background: 'accent', foreground: 'onAccent' },
  alert: { background: 'badge', foreground: 'onBadge' },
  muted: { background: 'textSecondary', foreground: 'background' },
} as const;

/** Renders nothing for 0. The enclosing control's label should state the count. */
export function CountBadge({ count, tone = 'accent' }: Props) {
  const { colors } = useTheme();
  const { background, foreground } = BADGE_COLORS[tone];
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="micro" color={foreground} maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
  },
});
