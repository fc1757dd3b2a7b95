import { StyleSheet, View } from 'react-native';

import { ROLE_LABELS } from '../../../entities/roles';
import { Avatar } from '../../components/Avatar';
import { ListSection } from '../../components/ListSection';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePerson } from '../../hooks/usePerson';
import { spacing } from '../../styles/metrics';

export function ProfileCard() {
  const { id, displayName, role } = useCurrentUser();
  const photoUrl = usePerson(id)?.photoUrl;
  const isLargeText = useIsLargeText();

  return (
    <ListSection>
      <View style={[styles.card, !isLargeText && styles.horizontal]}>
        <Avatar id={id} name={displayName} photoUrl={photoUrl} size={64} />
        <View style={styles.texts}>
          <Text variant="headline">{displayName}</Text>
          <Text variant="secondary" color="textSecondary">
            {ROLE_LABELS[role]}
          </Text>
        </View>
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: spacing.lg },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 2 },
});
