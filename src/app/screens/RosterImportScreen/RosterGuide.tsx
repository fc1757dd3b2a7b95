import { ScrollView, View } from 'react-native';

import { NoticeBanner } from '../../components/NoticeBanner';
import { Text } from '../../components/Text';
import { radius, SCREEN_PADDING, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';

const COLUMNS = [
  { heading: 'Name', example: 'Amira Yilmaz', rule: 'Required. “First name” and “Last name” work too.' },
  { heading: 'E-mail', example: 'amira@example.org', rule: 'Required. The invitation goes to this address.' },
  { heading: 'Role', example: 'Participant', rule: 'Optional. Participant, Employee, Editor or Administrator.' },
  { heading: 'Group', example: 'Electronics 27', rule: 'Optional. A group that does not exist is created.' },
];

type Props = { error: { title: string; message: string } | null };

/** Explains the file before one is chosen, and after one was refused. */
export function RosterGuide({ error }: Props) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {error && <NoticeBanner tone="danger" {...error} />}
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          Add a whole intake
        </Text>
        <Text color="textSecondary">
          Save your spreadsheet as CSV with these headings. You see what happens to each row before anything changes.
        </Text>
      </View>
      <View style={styles.table}>
        {COLUMNS.map(({ heading, example, rule }, index) => (
          <View key={heading} style={[styles.row, index > 0 && styles.dividedRow]}>
            <View style={styles.headingLine}>
              <Text variant="bodyStrong">{heading}</Text>
              <Text variant="secondary" color="accent">
                {example}
              </Text>
            </View>
            <Text variant="secondary" color="textSecondary">
              {rule}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="secondary" color="textSecondary">
        Up to 5,000 rows. Importing the same file again creates no duplicates.
      </Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.md },
  introduction: { gap: 6 },
  table: { borderWidth: 1, borderColor: colors.divider, borderRadius: radius.card },
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  headingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
