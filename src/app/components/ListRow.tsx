import ChevronIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { DISABLED_OPACITY, spacing } from '../styles/metrics';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> & {
  title: string;
  description?: string;
  icon?: IconSource;
  /** The current setting, in grey after the title. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not destructive and has no `trailing`. */
  hasChevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
};

export function ListRow({
  title,
  description,
  icon,
  value,
  trailing,
  onPress,
  destructive = false,
  hasChevron = !!onPress && !destructive && !trailing,
  disabled = false,
  ...accessibilityProps
}: Props) {
  // `description` keeps its contrast, since it says why the row is disabled.
  const disabledStyle = disabled && styles.disabled;
  const content = (
    <>
      {icon && (
        <View style={disabledStyle}>
          <Icon source={icon} size={22} color={destructive ? 'danger' : 'textSecondary'} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={[styles.titleLine, disabledStyle]}>
          <Text color={destructive ? 'danger' : 'text'} style={styles.shrinking}>
            {title}
          </Text>
          {!!value && (
            <Text color="textSecondary" style={styles.shrinking}>
              {value}
            </Text>
          )}
        </View>
        {!!description && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {!!trailing && <View style={disabledStyle}>{trailing}</View>}
      {hasChevron && (
        <View style={[styles.chevron, disabledStyle]}>
          <Icon source={ChevronIcon} size={22} color="textSecondary" />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable {...accessibilityProps} disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  shrinking: { flexShrink: 1 },
  chevron: { marginLeft: -spacing.sm, marginRight: -6 },
});
