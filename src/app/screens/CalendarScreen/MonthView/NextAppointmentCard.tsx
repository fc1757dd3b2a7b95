import { View } from 'react-native';

import type { CalendarEntry } from '../../../../entities/appointments/calendarEntries';
import { formatCountdown, formatPeriod, formatPlace } from '../../../../entities/appointments/formatting';
import { MINUTE_MS } from '../../../../entities/dates';
import { MeetingButton } from '../../../components/MeetingButton';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRunningMeeting } from '../../../hooks/useRunningMeeting';
import { radius, spacing } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

type Props = { entry: CalendarEntry; nowMs: number; onOpen: (appointmentId: string) => void };

/** An online appointment offers its meeting from this long before the start. */
const MEETING_LEAD_MS = 30 * MINUTE_MS;

export function NextAppointmentCard({ entry, nowMs, onOpen }: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const place = formatPlace(entry);
  const isMeetingRunning = useRunningMeeting(entry.id) !== undefined;
  const isMeetingDue = entry.online && !entry.isOnlyQueued && entry.startMs - nowMs <= MEETING_LEAD_MS;

  return (
    <View style={[styles.card, !isLargeText && styles.singleRow]}>
      <Touchable onPress={() => onOpen(entry.id)} style={styles.texts}>
        <View style={styles.countdown}>
          <Text variant="label" color="onAccentContainer">
            {formatCountdown(entry, nowMs)}
          </Text>
          {entry.status === 'changed' && <Tag label="Changed" tone="warning" />}
        </View>
        <Text variant="headline" numberOfLines={2}>
          {entry.title}
        </Text>
        <View style={!isLargeText && styles.details}>
          <Text variant="secondary" color="onAccentContainer" style={styles.detail}>
            {formatPeriod(entry, nowMs)}
            {!!place && !isLargeText && ' · '}
          </Text>
          {!!place && (
            <Text variant="secondary" color="onAccentContainer" style={styles.detail}>
              {place}
            </Text>
          )}
        </View>
      </Touchable>
      {(isMeetingRunning || isMeetingDue) && (
        <MeetingButton
          compact
          variant="filled"
          sourceType="appointment"
          sourceId={entry.id}
          style={styles.meetingButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentContainer,
  },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap' },
  detail: { flexShrink: 1 },
  meetingButton: { margin: spacing.md },
}));
