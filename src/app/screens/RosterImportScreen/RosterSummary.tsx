import DoneIcon from '@material-symbols/svg-400/rounded/check_circle.svg';
import GroupIcon from '@material-symbols/svg-400/rounded/group_add.svg';
import { View } from 'react-native';

import { countChanges, countOutcome, type RosterReport } from '../../../entities/account/roster';
import { formatCount } from '../../../entities/text';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, SCREEN_PADDING, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

const MAX_LISTED_GROUP_COUNT = 12;

type Props = { report: RosterReport; fileName: string; isImported: boolean };

function formatGroupNames(names: string[]): string {
  const hiddenCount = names.length - MAX_LISTED_GROUP_COUNT;
  return names.slice(0, MAX_LISTED_GROUP_COUNT).join(', ') + (hiddenCount > 0 ? ` and ${hiddenCount} more` : '');
}

export function RosterSummary({ report, fileName, isImported }: Props) {
  const styles = useStyles();
  const createdCount = countOutcome(report, 'created');
  const skippedCount = countOutcome(report, 'skipped');
  const totals = [
    { label: 'New', count: createdCount, color: 'accent' },
    { label: 'Existing', count: report.rows.length - createdCount - skippedCount, color: 'text' },
    { label: 'Skipped', count: skippedCount, color: skippedCount > 0 ? 'danger' : 'text' },
  ] as const;
  const previewTitle = countChanges(report) > 0 ? 'Check before importing' : 'Nothing to import';
  const title = isImported ? 'Roster imported' : previewTitle;
  useAnnouncement(title);

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {fileName} · {formatCount(report.rows.length, 'row')}
        </Text>
      </View>
      <View style={styles.totals}>
        {totals.map(({ label, count, color }) => (
          <View key={label} accessible style={styles.total}>
            <Text variant="title" color={color}>
              {count}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {isImported && createdCount > 0 && (
        <NoticeBanner tone="info" icon={DoneIcon} message={`${formatCount(createdCount, 'invitation')} on the way`} />
      )}
      {report.newGroupNames.length > 0 && (
        <NoticeBanner
          tone="neutral"
          icon={GroupIcon}
          title={formatCount(report.newGroupNames.length, 'new group')}
          message={formatGroupNames(report.newGroupNames)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.md },
  heading: { gap: 2 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  total: {
    flexGrow: 1,
    minWidth: 84,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
}));
