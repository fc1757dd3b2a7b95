import ErrorIcon from '@material-symbols/svg-400/rounded/error.svg';
import InfoIcon from '@material-symbols/svg-400/rounded/info.svg';
import WarningIcon from '@material-symbols/svg-400/rounded/warning.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { radius, spacing } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { toneColors, type Tone } from '../styles/tones';
import { FirstLineSlot } from './FirstLineSlot';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerAction = { label: string; onPress: () => void };

type Props = {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconSource;
  /** Links below the text. */
  actions?: BannerAction[];
  /** A short link at the end of the first line, such as "Show". */
  trailingAction?: BannerAction;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const DEFAULT_ICONS = { neutral: InfoIcon, info: InfoIcon, warning: WarningIcon, danger: ErrorIcon };
const LINK_HIT_SLOP = { top: 15, bottom: 15, left: 8, right: 8 };

/** A `danger` banner is announced to screen readers. */
export function NoticeBanner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  actions = [],
  trailingAction,
  children,
  style,
}: Props) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = toneColors[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  const bottomActions = trailingAction && isLargeText ? [...actions, trailingAction] : actions;
  const renderLink = ({ label, onPress }: BannerAction) => (
    <Touchable key={label} hitSlop={LINK_HIT_SLOP} onPress={() => onPress()}>
      <Text variant="secondary" weight="semibold" color={foreground} style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <FirstLineSlot variant="secondary">
        <Icon source={icon} size={20} color={foreground} />
      </FirstLineSlot>
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <Text variant="secondary" weight={title ? 'semibold' : 'regular'} color={foreground} style={styles.firstText}>
            {title || message}
          </Text>
          {trailingAction && !isLargeText && renderLink(trailingAction)}
        </View>
        {!!title && !!message && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
        {children}
        {bottomActions.length > 0 && <View style={styles.actions}>{bottomActions.map(renderLink)}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radius.control,
  },
  texts: { flex: 1, gap: 2 },
  firstLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  firstText: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl, marginTop: 6 },
  link: { textDecorationLine: 'underline' },
});
