import KeptIcon from '@material-symbols/svg-400/rounded/check_circle.svg';
import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import ChangedIcon from '@material-symbols/svg-400/rounded/event_busy.svg';
import { StyleSheet, View } from 'react-native';

import { isEmployee, type Role } from '../../entities/people';
import type { ColorName } from '../styles/colors';
import { spacing } from '../styles/metrics';
import { FirstLineSlot } from './FirstLineSlot';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

type Consequence = { icon: IconSource; color: ColorName; title: string; description: string };

const REMOVED: Consequence = {
  icon: DeleteIcon,
  color: 'danger',
  title: 'Removed for good',
  description: 'The account, messages, group posts, drafts, photos, invitations and notifications.',
};

const HANDED_OVER: Consequence = {
  icon: ChangedIcon,
  color: 'textSecondary',
  title: 'Cancelled or handed over',
  description: 'Future appointments are cancelled. Groups pass to a colleague.',
};

const KEPT: Consequence = {
  icon: KeptIcon,
  color: 'textSecondary',
  title: 'Kept, with the name “Deleted user”',
  description: 'Published news, past appointments and what others wrote in chats.',
};

type Props = { role: Role };

/** Says what deleting a user with `role` does. */
export function ErasureSummary({ role }: Props) {
  const consequences = isEmployee(role) ? [REMOVED, HANDED_OVER, KEPT] : [REMOVED, KEPT];
  return consequences.map(({ icon, color, title, description }) => (
    <View key={title} style={styles.row}>
      <FirstLineSlot variant="bodyStrong">
        <Icon source={icon} size={22} color={color} />
      </FirstLineSlot>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
