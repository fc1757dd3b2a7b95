import MenuIcon from '@material-symbols/svg-400/rounded/restaurant.svg';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { addWeeks, findMenu, formatWeekDates, getDefaultDayIndex, toIsoWeek } from '../../../entities/news/menus';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useCollection } from '../../hooks/useCache';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { MenuCardLink } from './MenuCardLink';
import { MenuSummary } from './MenuSummary';

type Props = { now: Date; isEditor: boolean };

/** The pinned card. It reads the week from the clock and the menus from the cache, so it turns on Monday offline too. */
export function MenuCard({ now, isEditor }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const posts = useCollection('posts');
  const [isNextWeek, setIsNextWeek] = useState(false);
  const nextWeek = addWeeks(toIsoWeek(now), 1);
  const week = isNextWeek ? nextWeek : toIsoWeek(now);
  const menu = findMenu(posts, week);
  const canChangeWeek = isNextWeek || isEditor || findMenu(posts, nextWeek) !== undefined;

  return (
    <View testID="menu-card" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Icon source={MenuIcon} size={22} color="onAccentContainer" />
          <Text role="heading" variant="bodyStrong" color="onAccentContainer" style={styles.shrinking}>
            {isNextWeek ? 'Next week’s menu' : 'This week’s menu'}
          </Text>
        </View>
        <Text variant="secondary" color="onAccentContainer">
          {formatWeekDates(week)}
        </Text>
      </View>
      {menu ? (
        <MenuSummary key={week} menu={menu} week={week} initialDayIndex={getDefaultDayIndex(week, now)} />
      ) : (
        <Text style={styles.missingMenu}>Menu not yet published</Text>
      )}
      {(menu || canChangeWeek) && (
        <View style={styles.links}>
          {menu && (
            <MenuCardLink label="Full menu" onPress={() => navigation.navigate('PostDetail', { postId: menu.id })} />
          )}
          {!menu && isEditor && (
            <MenuCardLink label="Add menu" onPress={() => navigation.navigate('PostEditor', { menuWeek: week })} />
          )}
          {canChangeWeek && (
            <MenuCardLink
              label={isNextWeek ? 'This week' : 'Next week'}
              direction={isNextWeek ? 'back' : 'forward'}
              onPress={() => setIsNextWeek(!isNextWeek)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.accentContainer,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shrinking: { flexShrink: 1 },
  missingMenu: { marginTop: spacing.md },
  // The links' touch targets reach into the card's padding.
  links: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm, marginBottom: -14 },
}));
