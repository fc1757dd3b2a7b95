import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from '../../styles/metrics';
import { Divider } from '../Divider';

export function PostRowDivider() {
  return (
    <View style={styles.frame}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SCREEN_PADDING },
});
