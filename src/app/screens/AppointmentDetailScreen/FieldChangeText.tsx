import { StyleSheet } from 'react-native';

import type { FieldChange } from '../../../entities/appointments/history';
import { Text } from '../../components/Text';
import type { ColorName } from '../../styles/colors';

type Props = { change: FieldChange; color: ColorName };

export function FieldChangeText({ change: { field, before, after }, color }: Props) {
  return (
    <Text variant="secondary" color={color} accessibilityLabel={`The ${field} changed from ${before} to ${after}`}>
      <Text variant="secondary" color={color} style={styles.before}>
        {before}
      </Text>
      {' → '}
      <Text variant="secondary" color={color} weight="semibold">
        {after}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  before: { textDecorationLine: 'line-through' },
});
