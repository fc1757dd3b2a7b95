import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { DISABLED_OPACITY, SCREEN_PADDING, spacing } from '../styles/metrics';
import { Avatar } from './Avatar';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Omit<ComponentProps<typeof Avatar>, 'size'> &
  Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> & {
    /** Appended to the name, such as "(you)". */
    nameSuffix?: string;
    description?: string;
    trailing?: ReactNode;
    /** A smaller avatar and a regular name, for long lists inside a screen. */
    compact?: boolean;
    disabled?: boolean;
    onPress?: () => void;
  };

export function PersonRow({
  id,
  name,
  photoUrl,
  kind,
  nameSuffix,
  description,
  trailing,
  compact = false,
  disabled = false,
  onPress,
  ...accessibilityProps
}: Props) {
  const rowStyle = [styles.row, compact && styles.compactRow, disabled && styles.disabled];
  const content = (
    <>
      <Avatar id={id} name={name} photoUrl={photoUrl} kind={kind} size={compact ? 32 : 40} />
      <View style={styles.texts}>
        <Text variant={compact ? 'body' : 'bodyStrong'} numberOfLines={2}>
          {nameSuffix ? `${name} ${nameSuffix}` : name}
        </Text>
        {!!description && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable {...accessibilityProps} disabled={disabled} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.sm,
  },
  compactRow: { minHeight: 44, paddingVertical: 6 },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flex: 1 },
});
