import { View } from 'react-native';

import {
  formatRoleAndGroup,
  getProblemMessage,
  type RosterRow,
  type RowOutcome,
} from '../../../entities/account/roster';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { SCREEN_PADDING, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { Tone } from '../../styles/tones';

const OUTCOME_TAGS: Record<RowOutcome, { label: string; tone: Tone }> = {
  created: { label: 'New', tone: 'info' },
  addedToGroup: { label: 'Joins group', tone: 'info' },
  unchanged: { label: 'No change', tone: 'neutral' },
  skipped: { label: 'Skipped', tone: 'danger' },
};

type Props = { row: RosterRow };

export function RosterRowItem({ row }: Props) {
  const styles = useStyles();
  const problemMessage = getProblemMessage(row);
  const details = [row.email, !problemMessage && formatRoleAndGroup(row)].filter(Boolean);

  return (
    <View accessible style={styles.row}>
      <View style={styles.nameLine}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {row.displayName || 'No name'}
        </Text>
        <Tag {...OUTCOME_TAGS[row.outcome]} />
      </View>
      {details.length > 0 && (
        <Text variant="secondary" color="textSecondary" numberOfLines={4}>
          {details.join('\n')}
        </Text>
      )}
      {!!problemMessage && (
        <Text variant="secondary" color="danger">
          Row {row.rowNumber}: {problemMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: 2,
    marginHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  nameLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  name: { flex: 1 },
}));
