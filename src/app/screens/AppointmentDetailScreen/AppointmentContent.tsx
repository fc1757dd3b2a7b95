import { useNavigation } from '@react-navigation/native';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { isOpen } from '../../../entities/appointments/appointment';
import type { CalendarEntry } from '../../../entities/appointments/calendarEntries';
import { Divider } from '../../components/Divider';
import { FirstLineSlot } from '../../components/FirstLineSlot';
import { MeetingButton } from '../../components/MeetingButton';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { ChangeBanner } from './ChangeBanner';
import { ClashBanner } from './ClashBanner';
import { Fields } from './Fields';
import { InviteeList } from './InviteeList';
import { OrganizerActions } from './OrganizerActions';
import { ResponseActions } from './ResponseActions';
import { WriteBanners } from './WriteBanners';

type Props = { entry: CalendarEntry; entries: CalendarEntry[] };

export function AppointmentContent({ entry, entries }: Props) {
  const navigation = useNavigation();
  const { colors, getSwatch } = useTheme();
  const refreshProps = usePullToRefresh();
  const nowMs = useNow().getTime();
  const isOrganizer = useCurrentUser().id === entry.organizerId;
  const isCancelled = entry.status === 'cancelled';

  return (
    <>
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.titleRow}>
          <FirstLineSlot variant="title">
            <View
              style={[
                styles.marker,
                { backgroundColor: isCancelled ? colors.switchTrack : getSwatch(entry.title).marker },
              ]}
            />
          </FirstLineSlot>
          <Text
            role="heading"
            variant="title"
            color={isCancelled ? 'textSecondary' : 'text'}
            style={[styles.title, isCancelled && styles.cancelled]}
          >
            {entry.title}
          </Text>
        </View>
        <WriteBanners entry={entry} />
        <ChangeBanner entry={entry} nowMs={nowMs} />
        {isOpen(entry, nowMs) && <ClashBanner entry={entry} entries={entries} nowMs={nowMs} />}
        <Fields entry={entry} entries={entries} nowMs={nowMs} />
        {!isCancelled && !entry.isOnlyQueued && (
          <View style={styles.meeting}>
            <MeetingButton variant="tonal" sourceType="appointment" sourceId={entry.id} />
          </View>
        )}
        <Divider />
        <InviteeList entry={entry} />
      </ScrollView>
      {isOrganizer && !isCancelled && (
        <OrganizerActions
          entry={entry}
          onEdit={() => navigation.navigate('AppointmentEditor', { appointmentId: entry.id })}
        />
      )}
      {entry.ownResponse && isOpen(entry, nowMs) && <ResponseActions entry={entry} entries={entries} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  titleRow: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: SCREEN_PADDING },
  marker: { width: 14, height: 14, marginLeft: spacing.xs, marginRight: 2, borderRadius: 4 },
  title: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  meeting: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 2 },
});
