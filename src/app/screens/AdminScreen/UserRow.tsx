import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getUserStatus, type ManagedUser, STATUS_LABELS } from '../../../entities/account/managedUsers';
import { isEmployee } from '../../../entities/people';
import { ROLE_LABELS } from '../../../entities/roles';
import { PersonRow } from '../../components/PersonRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePerson } from '../../hooks/usePerson';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

type Props = { user: ManagedUser; onPress: (user: ManagedUser) => void };

export const UserRow = memo(function UserRow({ user, onPress }: Props) {
  const { userId } = useSession();
  const photoUrl = usePerson(user.id)?.photoUrl;
  const isLargeText = useIsLargeText();
  const status = getUserStatus(user);
  const roleLabel = ROLE_LABELS[user.role];
  const summary = status === 'active' ? roleLabel : STATUS_LABELS[status];

  return (
    <PersonRow
      id={user.id}
      name={user.displayName}
      nameSuffix={user.id === userId ? '(you)' : undefined}
      photoUrl={photoUrl}
      description={isLargeText ? summary : user.email}
      aria-label={[user.displayName, user.email, roleLabel, STATUS_LABELS[status]].join(', ')}
      onPress={() => onPress(user)}
      trailing={
        !isLargeText && (
          <View style={styles.labels}>
            {isEmployee(user.role) ? (
              <Tag label={roleLabel} tone="info" />
            ) : (
              <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {roleLabel}
              </Text>
            )}
            {status !== 'active' && (
              <Tag label={STATUS_LABELS[status]} tone={status === 'invited' ? 'warning' : 'neutral'} />
            )}
          </View>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  labels: { alignItems: 'flex-end', gap: 3 },
});
