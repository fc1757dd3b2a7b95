import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { getDateParts, getWeekdayName } from '../../../entities/dates';
import { hasDayTexts, type IsoWeek, listMenuDays } from '../../../entities/news/menus';
import type { Post } from '../../../entities/news/posts';
import { ImageGrid } from '../../components/ImageGrid';
import { DishList } from '../../components/news/DishList';
import { COVER_ASPECT_RATIO } from '../../components/news/PostRow';
import { Text } from '../../components/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

type Props = { menu: Post; week: IsoWeek; initialDayIndex: number };

const MAX_LINE_COUNT = 8;

/** The dishes of the selected day. A menu without days shows its text and its first photo instead. */
export function MenuSummary({ menu, week, initialDayIndex }: Props) {
  const styles = useStyles();
  const [dayIndex, setDayIndex] = useState(initialDayIndex);

  if (!hasDayTexts(menu)) {
    const text = menu.body || (menu.images.length === 0 && menu.title);
    return (
      <View style={styles.plainMenu}>
        {!!text && <Text numberOfLines={MAX_LINE_COUNT}>{text}</Text>}
        <ImageGrid images={menu.images.slice(0, 1)} minAspectRatio={COVER_ASPECT_RATIO} />
      </View>
    );
  }

  const dayText = menu.menuDays[dayIndex];
  return (
    <>
      <View role="tablist" style={styles.days}>
        {listMenuDays(week).map((day, index) => (
          <Pressable
            key={day}
            role="tab"
            aria-label={getWeekdayName(index + 1)}
            aria-selected={index === dayIndex}
            onPress={() => setDayIndex(index)}
            style={({ pressed }) => [styles.day, pressed && styles.pressed]}
          >
            <View style={[styles.chip, index === dayIndex && styles.selectedChip]}>
              <Text
                variant="label"
                color={index === dayIndex ? 'onAccent' : 'onAccentContainer'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {getDateParts(day).shortWeekdayName}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
      <View aria-live="polite">
        {dayText ? (
          <DishList isExcerpt text={dayText} />
        ) : (
          <Text color="textSecondary">Nothing on the menu for this day</Text>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plainMenu: { gap: spacing.md, marginTop: spacing.md },
  days: { flexDirection: 'row', gap: 6, marginVertical: spacing.xs },
  day: { flex: 1, height: MIN_TOUCH_TARGET, paddingVertical: spacing.sm },
  pressed: { opacity: 0.6 },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: colors.background,
  },
  selectedChip: { backgroundColor: colors.accent },
}));
