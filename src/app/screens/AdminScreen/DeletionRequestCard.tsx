import { View } from 'react-native';

import type { DeletionRequest } from '../../../entities/account/deletionRequests';
import { formatDayAndTime } from '../../../entities/dates';
import { isEmployee } from '../../../entities/people';
import { ROLE_LABELS } from '../../../entities/roles';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { usePerson } from '../../hooks/usePerson';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { Decision } from './DecisionSheets';

type Props = { request: DeletionRequest; email: string | undefined; onDecide: (decision: Decision) => void };

export function DeletionRequestCard({ request, email, onDecide }: Props) {
  const styles = useStyles();
  const person = usePerson(request.userId);
  const isOnline = useIsOnline();
  const now = useNow();
  if (!person) return null;

  return (
    <View style={styles.card}>
      <View style={styles.person}>
        <Avatar id={person.id} name={person.displayName} photoUrl={person.photoUrl} />
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text variant="bodyStrong">{person.displayName}</Text>
            {isEmployee(person.role) && <Tag label={ROLE_LABELS[person.role]} tone="info" />}
          </View>
          {!!email && (
            <Text variant="secondary" color="textSecondary">
              {email}
            </Text>
          )}
          <Text variant="secondary" color="textSecondary">
            Asked {formatDayAndTime(request.requestedAt, now)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          compact
          label="Reject"
          accessibilityLabel={`Reject the request of ${person.displayName}`}
          variant="neutral"
          disabled={!isOnline}
          onPress={() => onDecide({ requestId: request.id, person, state: 'rejected' })}
          style={styles.action}
        />
        <Button
          compact
          label="Mark as done"
          accessibilityLabel={`Mark as done for ${person.displayName}`}
          variant="tonal"
          disabled={!isOnline}
          onPress={() => onDecide({ requestId: request.id, person, state: 'done' })}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 14,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  person: { flexDirection: 'row', gap: spacing.md },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  texts: { flex: 1, gap: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: 120 },
}));
