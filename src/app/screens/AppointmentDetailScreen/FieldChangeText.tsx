import { StyleSheet, View } from 'react-native';

import type { FieldChange } from '../../../entities/appointments/history';
import { Text } from '../../components/Text';
import type { ColorName } from '../../styles/colors';

type Props = { change: FieldChange; color: ColorName };

/** "old → new". The two values are separate texts, so that a line breaks between them and not inside a time. */
export function FieldChangeText({ change: { field, before, after }, color }: Props) {
  return (
    <View accessible role="group" aria-label={`The ${field} changed from ${before} to ${after}`} style={styles.change}>
      <Text variant="secondary" color={color} style={styles.value}>
        <Text variant="secondary" color={color} style={styles.before}>
          {before}
        </Text>
        {' → '}
      </Text>
      <Text variant="secondary" color={color} weight="semibold" style={styles.value}>
        {after}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', flexWrap: 'wrap' },
  value: { flexShrink: 1 },
  before: { textDecorationLine: 'line-through' },
});
