import ErrorIcon from '@material-symbols/svg-400/rounded/error.svg';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { FirstLineSlot } from './FirstLineSlot';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { message: string | undefined; style?: StyleProp<ViewStyle> };

/** Shows and announces `message`; renders nothing without one. */
export function FieldError({ message, style }: Props) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.row, style]}>
      <FirstLineSlot variant="secondary">
        <Icon source={ErrorIcon} size={19} color="danger" />
      </FirstLineSlot>
      <Text role="alert" variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
