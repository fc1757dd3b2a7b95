import PendingIcon from '@material-symbols/svg-400/rounded/schedule.svg';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function PendingMark() {
  return (
    <View style={styles.mark}>
      <Text variant="caption" color="textSecondary">
        Pending
      </Text>
      <Icon source={PendingIcon} size={14} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
