import { StyleSheet } from 'react-native';

import { listChangedFields, type EditableField } from '../../../entities/appointmentEditor/changes';
import { toEditorValues } from '../../../entities/appointmentEditor/values';
import type { Appointment } from '../../../entities/appointments/appointment';
import { formatDatedPeriod, formatPlace, formatReminder } from '../../../entities/appointments/formatting';
import { formatShortDate } from '../../../entities/dates';
import { formatCount } from '../../../entities/text';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../styles/metrics';
import type { Conflict } from './useAppointmentForm';

type Props = { conflict: Conflict };

const TITLE = 'Changed on another device';

function describeFields(appointment: Appointment, now: Date): Record<EditableField, string> {
  const time = `Time: ${formatDatedPeriod(appointment, now, formatShortDate)}`;
  const place = `Location: ${formatPlace(appointment) ?? 'none'}`;
  return {
    title: `Title: ${appointment.title}`,
    start: time,
    end: time,
    location: place,
    online: place,
    inviteeIds: formatCount(appointment.invitations.length, 'invitee'),
    groupId: `Group: ${appointment.groupName ?? 'none'}`,
    reminderMinutes: `Reminder: ${formatReminder(appointment.reminderMinutes)}`,
    description: `Description: ${appointment.description ?? 'none'}`,
  };
}

export function ConflictBanner({ conflict: { older, newer } }: Props) {
  const descriptions = describeFields(newer, useNow());
  const changedFields = listChangedFields(toEditorValues(older), toEditorValues(newer));
  const lines = [...new Set(changedFields.map((field) => descriptions[field]))];
  useAnnouncement(`Not saved. ${TITLE}`);

  return (
    <NoticeBanner tone="warning" title={TITLE}>
      {lines.map((line) => (
        <Text key={line} variant="secondary" color="warning" numberOfLines={4}>
          {line}
        </Text>
      ))}
      <Text variant="secondary" color="warning" style={styles.advice}>
        Your own changes are kept below. Check them and save again.
      </Text>
    </NoticeBanner>
  );
}

const styles = StyleSheet.create({
  advice: { marginTop: spacing.sm },
});
