import { StyleSheet } from 'react-native';

import { formatLongDate, getNearDayName } from '../../../../entities/dates';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../styles/metrics';
import { Text } from '../../Text';

type Props = { date: string };

export function DaySeparator({ date }: Props) {
  const now = useNow();
  return (
    <Text role="heading" variant="label" color="textSecondary" align="center" style={styles.separator}>
      {getNearDayName(date, now) ?? formatLongDate(date, now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  separator: { paddingVertical: spacing.md },
});
