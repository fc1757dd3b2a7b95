import CalendarIcon from '@material-symbols/svg-400/rounded/calendar_month.svg';
import ChevronIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { findCurrentOrNextEntry } from '../../../entities/appointments/calendarEntries';
import { formatDatedPeriod, formatPlace } from '../../../entities/appointments/formatting';
import { formatRelativeDay } from '../../../entities/dates';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCalendarEntries } from '../../hooks/useAppointments';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

type Props = { groupId: string; now: number };

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

/** Stays above the posts. Renders nothing when the user attends no further appointment of the group. */
export function NextAppointmentRow({ groupId, now }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const groupEntries = useCalendarEntries().filter((entry) => entry.groupId === groupId);
  const entry = findCurrentOrNextEntry(groupEntries, now);
  if (!entry) return null;

  return (
    <Touchable onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: entry.id })} style={styles.row}>
      <View style={styles.icon}>
        <Icon source={CalendarIcon} size={22} color="accent" />
      </View>
      <View style={styles.texts}>
        <Text {...LINE_PROPS} variant="secondary" weight="semibold">
          {entry.startMs <= now ? 'Now' : 'Next'}: {entry.title}
        </Text>
        <Text {...LINE_PROPS} variant="caption" color="textSecondary">
          {[formatDatedPeriod(entry, now, formatRelativeDay), formatPlace(entry)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {entry.status === 'changed' && <Tag label="Changed" tone="warning" />}
      <Icon source={ChevronIcon} size={22} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_PADDING,
    paddingRight: spacing.md,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  icon: { width: 36, alignItems: 'center' },
  texts: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
}));
