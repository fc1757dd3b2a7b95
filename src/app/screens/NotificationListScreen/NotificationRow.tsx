import AlarmIcon from '@material-symbols/svg-400/rounded/alarm.svg';
import InvitationIcon from '@material-symbols/svg-400/rounded/calendar_add_on.svg';
import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import ChangeIcon from '@material-symbols/svg-400/rounded/edit_calendar.svg';
import CancellationIcon from '@material-symbols/svg-400/rounded/event_busy.svg';
import BellIcon from '@material-symbols/svg-400/rounded/notifications.svg';
import VideoIcon from '@material-symbols/svg-400/rounded/videocam.svg';
import { View } from 'react-native';

import { formatTimestamp } from '../../../entities/dates';
import type { Notification, NotificationKind } from '../../../entities/notifications/notice';
import { getNotificationBody } from '../../../entities/notifications/notifications';
import type { Snapshot } from '../../../entities/snapshot';
import { FirstLineSlot } from '../../components/FirstLineSlot';
import { Icon, type IconSource } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radius, SCREEN_PADDING, spacing } from '../../styles/metrics';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { type Tone, toneColors } from '../../styles/tones';

const SYMBOLS: Partial<Record<NotificationKind, { icon: IconSource; tone: Tone }>> = {
  reminder: { icon: AlarmIcon, tone: 'neutral' },
  invitation: { icon: InvitationIcon, tone: 'info' },
  changed: { icon: ChangeIcon, tone: 'warning' },
  cancelled: { icon: CancellationIcon, tone: 'danger' },
  removed: { icon: CancellationIcon, tone: 'danger' },
  meeting: { icon: VideoIcon, tone: 'info' },
  deletionRequest: { icon: DeleteIcon, tone: 'neutral' },
};

type Props = { notification: Notification; isUnread: boolean; snapshot: Snapshot; onPress: () => void };

export function NotificationRow({ notification, isUnread, snapshot, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, tone } = SYMBOLS[notification.kind] ?? { icon: BellIcon, tone: 'neutral' };
  const body = getNotificationBody(notification, snapshot);
  const actorName = snapshot.collections.people.get(notification.actorId ?? '')?.displayName;
  const origin = [formatTimestamp(notification.createdAt, snapshot.now), actorName].filter(Boolean).join(' · ');

  return (
    <Touchable
      aria-label={[isUnread && 'Unread', notification.title, body, origin].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.symbol, { backgroundColor: colors[toneColors[tone].background] }]}>
        <Icon source={icon} size={22} color={toneColors[tone].foreground} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" weight={isUnread ? 'semibold' : 'regular'}>
          {notification.title}
        </Text>
        {!!body && (
          <Text variant="secondary" color={isUnread ? 'text' : 'textSecondary'}>
            {body}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {origin}
        </Text>
      </View>
      {isUnread && (
        <FirstLineSlot variant="bodyStrong">
          <View style={styles.unreadDot} />
        </FirstLineSlot>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.md },
  symbol: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  texts: { flex: 1, gap: 3 },
  unreadDot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
