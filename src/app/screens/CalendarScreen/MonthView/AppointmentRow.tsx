import { StyleSheet, View } from 'react-native';

import { isAttended, type CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import { endsOnLaterDay, formatPeriod, formatPlace } from '../../../../entities/appointments/formatting';
import { listStatusLabels, type StatusLabel } from '../../../../entities/appointments/statusLabels';
import { formatTime, getDayBounds, type DayKey } from '../../../../entities/dates';
import { getPersonName } from '../../../../entities/people';
import { abbreviateName } from '../../../../entities/text';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCollection } from '../../../hooks/useCache';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { radius, SCREEN_PADDING, spacing } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import type { Tone } from '../../../styles/tones';
import { describeEntry } from '../describeEntry';
import { InviteeAvatars } from './InviteeAvatars';

type Props = { entry: CalendarEntry; day: DayKey; nowMs: number; onOpen: (appointmentId: string) => void };

const STATUS_TONES: Record<StatusLabel, Tone> = {
  'Not sent': 'danger',
  Pending: 'neutral',
  Cancelled: 'danger',
  Declined: 'neutral',
  Changed: 'warning',
  Reply: 'info',
};

/** Returns the two lines of the time column, for the part of `entry` that lies on `day`. */
function formatTimeColumn({ startMs, endMs }: CalendarEntry, day: DayKey): [string, string] {
  const bounds = getDayBounds(day);
  const continuesAfter = endMs > bounds.endMs;
  if (startMs < bounds.startMs) return continuesAfter ? ['All', 'day'] : ['Until', formatTime(endMs)];
  return [formatTime(startMs), continuesAfter ? 'onward' : formatTime(endMs)];
}

export function AppointmentRow({ entry, day, nowMs, onOpen }: Props) {
  const { colors, getSwatch } = useTheme();
  const people = useCollection('people');
  const isLargeText = useIsLargeText();

  const maxLineCount = isLargeText ? 4 : 2;
  const isDimmed = !isAttended(entry);
  const primaryColor = isDimmed ? 'textSecondary' : 'text';
  const [firstTimeLine, secondTimeLine] = formatTimeColumn(entry, day);
  const organizerName = getPersonName(people, entry.organizerId);
  const isOrganizerKnown = people.has(entry.organizerId ?? '');

  return (
    <Touchable
      aria-label={`${describeEntry(entry, nowMs)}, ${organizerName}`}
      onPress={() => onOpen(entry.id)}
      style={styles.row}
    >
      {!isLargeText && (
        <View style={styles.times}>
          <Text variant="secondary" weight="semibold" color={primaryColor} style={styles.startTime}>
            {firstTimeLine}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {secondTimeLine}
          </Text>
        </View>
      )}
      <View style={[styles.bar, { backgroundColor: isDimmed ? colors.divider : getSwatch(entry.title).marker }]} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            color={primaryColor}
            numberOfLines={maxLineCount}
            style={[styles.title, entry.status === 'cancelled' && styles.cancelled]}
          >
            {entry.title}
          </Text>
          {listStatusLabels(entry, nowMs).map((label) => (
            <Tag key={label} label={label} tone={STATUS_TONES[label]} />
          ))}
        </View>
        {(isLargeText || endsOnLaterDay(entry)) && (
          <Text variant="secondary" color={primaryColor}>
            {formatPeriod(entry, nowMs)}
          </Text>
        )}
        <View style={styles.detailLine}>
          <Text variant="secondary" color="textSecondary" numberOfLines={maxLineCount} style={styles.details}>
            {[formatPlace(entry), isOrganizerKnown ? abbreviateName(organizerName) : organizerName]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <InviteeAvatars
            firstUserId={entry.invitations[0]?.userId}
            secondUserId={entry.invitations[1]?.userId}
            totalCount={entry.invitations.length}
          />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingVertical: 7 },
  times: { minWidth: 48, gap: 4.5, marginRight: -spacing.xs },
  startTime: { marginTop: 2 },
  bar: { width: 4, marginVertical: 2, borderRadius: radius.pill },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  title: { flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  detailLine: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1 },
});
