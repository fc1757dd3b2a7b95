import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '../../../entities/appointments/appointment';
import type { CalendarEntry } from '../../../entities/appointments/calendarEntries';
import { isCancellation, listFieldChanges, listHistoryNewestFirst } from '../../../entities/appointments/history';
import { formatRelativeDay, formatTime } from '../../../entities/dates';
import { Avatar } from '../../components/Avatar';
import { BottomSheet } from '../../components/BottomSheet';
import { Text } from '../../components/Text';
import { usePerson, usePersonName } from '../../hooks/usePerson';
import { spacing } from '../../styles/metrics';
import { FieldChangeText } from './FieldChangeText';

type Props = { visible: boolean; entry: CalendarEntry; nowMs: number; onClose: () => void };

export function HistorySheet({ visible, entry, nowMs, onClose }: Props) {
  return (
    <BottomSheet visible={visible} title="History" onClose={onClose} contentStyle={styles.list}>
      {listHistoryNewestFirst(entry).map((historyEntry, index) => (
        <HistoryRow key={index} historyEntry={historyEntry} nowMs={nowMs} />
      ))}
    </BottomSheet>
  );
}

type HistoryRowProps = { historyEntry: HistoryEntry; nowMs: number };

function HistoryRow({ historyEntry, nowMs }: HistoryRowProps) {
  const { actorId, changedAt } = historyEntry;
  const actor = usePerson(actorId);
  const actorName = usePersonName(actorId);
  return (
    <View style={styles.row}>
      <Avatar id={actorId ?? ''} name={actorName} photoUrl={actor?.photoUrl} size={36} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.name}>
            {actorName}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {formatRelativeDay(changedAt, nowMs)}, {formatTime(changedAt)}
          </Text>
        </View>
        {listFieldChanges(historyEntry, nowMs).map((change) => (
          <FieldChangeText key={change.field} change={change} color="text" />
        ))}
        {isCancellation(historyEntry) && (
          <Text variant="secondary" weight="semibold" color="danger">
            Cancelled the appointment
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
