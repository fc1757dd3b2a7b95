import { View } from 'react-native';

import { formatLongDate, toDayKey } from '../../../entities/dates';
import { type IsoWeek, listMenuDays } from '../../../entities/news/menus';
import { useNow } from '../../hooks/useNow';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Text } from '../Text';
import { DishList } from './DishList';

type Props = { week: IsoWeek; dayTexts: readonly string[] };

/** The days of a menu that have a text, with today highlighted. */
export function MenuDayList({ week, dayTexts }: Props) {
  const styles = useStyles();
  const now = useNow();
  return (
    <View style={styles.list}>
      {listMenuDays(week).map((day, index) => {
        const text = dayTexts[index]?.trim();
        const isToday = day === toDayKey(now);
        return text ? (
          <View key={day} style={[styles.day, isToday && styles.today]}>
            <Text role="heading" variant="label" color={isToday ? 'onAccentContainer' : 'textSecondary'}>
              {isToday && 'Today · '}
              {formatLongDate(day, now)}
            </Text>
            <DishList text={text} />
          </View>
        ) : null;
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  day: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  today: { backgroundColor: colors.accentContainer },
}));
