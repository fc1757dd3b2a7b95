import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROLE_OPTIONS, STATUS_LABELS, type UserFilter } from '../../../entities/account/managedUsers';
import { ROLE_LABELS } from '../../../entities/roles';
import { formatCount } from '../../../entities/text';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/metrics';

const ROLE_FILTERS = [
  { value: null, label: 'All roles' },
  ...ROLE_OPTIONS.map(({ value, label }) => ({ value, label })),
];

const STATUS_FILTERS = [
  { value: null, label: 'Any status' },
  { value: 'active', label: STATUS_LABELS.active, description: 'Has a password and can sign in' },
  { value: 'invited', label: STATUS_LABELS.invited, description: 'Has not chosen a password yet' },
  { value: 'deactivated', label: STATUS_LABELS.deactivated, description: 'Cannot sign in' },
] as const;

type Props = { filter: UserFilter; matchCount: number | undefined; onChange: (filter: UserFilter) => void };

export function UserFilterBar({ filter, matchCount, onChange }: Props) {
  const [openSheet, setOpenSheet] = useState<'role' | 'status' | null>(null);
  return (
    <View style={styles.bar}>
      <SearchField
        label="Name or e-mail"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <View style={styles.chips}>
        <Chip
          label={filter.role ? ROLE_LABELS[filter.role] : 'All roles'}
          selected={filter.role ? true : undefined}
          onPress={() => setOpenSheet('role')}
        />
        <Chip
          label={filter.status ? STATUS_LABELS[filter.status] : 'Any status'}
          selected={filter.status ? true : undefined}
          onPress={() => setOpenSheet('status')}
        />
        {matchCount !== undefined && (
          <Text aria-live="polite" variant="secondary" color="textSecondary" style={styles.count}>
            {formatCount(matchCount, 'user')}
          </Text>
        )}
      </View>
      <OptionSheet
        visible={openSheet === 'role'}
        title="Filter by role"
        options={ROLE_FILTERS}
        value={filter.role}
        onSelect={(role) => onChange({ ...filter, role })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        visible={openSheet === 'status'}
        title="Filter by status"
        options={STATUS_FILTERS}
        value={filter.status}
        onSelect={(status) => onChange({ ...filter, status })}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: 6, paddingBottom: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  count: { marginLeft: 'auto', marginRight: spacing.xs },
});
