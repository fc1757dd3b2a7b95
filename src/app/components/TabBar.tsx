import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TabBarItem = {
  label: string;
  icon: IconSource;
  selectedIcon: IconSource;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
};

type Props = { items: TabBarItem[] };

export function TabBar({ items }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {items.map(({ label, icon, selectedIcon, badgeCount, isSelected, onPress }) => {
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={label}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
            aria-selected={isSelected}
            onPress={() => onPress()}
            style={styles.item}
          >
            <Icon source={isSelected ? selectedIcon : icon} size={26} color={color} />
            <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={badgeCount} tone="alert" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.background },
  item: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.control,
  },
  badge: { position: 'absolute', top: spacing.xs, left: '53%' },
}));
