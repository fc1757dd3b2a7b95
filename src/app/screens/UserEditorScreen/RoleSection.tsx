import CheckIcon from '@material-symbols/svg-400/rounded/check.svg';
import { StyleSheet, View } from 'react-native';

import { ROLE_OPTIONS } from '../../../entities/account/managedUsers';
import type { Role } from '../../../entities/people';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/metrics';

type Props = { role: Role; onChange: (role: Role) => void };

export function RoleSection({ role, onChange }: Props) {
  return (
    <View style={styles.field}>
      <Text role="heading" variant="label" color="textSecondary">
        Role
      </Text>
      <ListSection>
        {ROLE_OPTIONS.map(({ value, label, description }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === role}
            title={label}
            description={description}
            trailing={value === role && <Icon source={CheckIcon} color="accent" />}
            hasChevron={false}
            onPress={() => onChange(value)}
          />
        ))}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginTop: spacing.xs },
});
