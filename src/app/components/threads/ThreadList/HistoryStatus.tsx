import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SCREEN_PADDING } from '../../../styles/metrics';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';
import { Spinner } from '../../Spinner';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import type { ThreadHistory } from './useThreadHistory';

type Props = { history: ThreadHistory };

/** Has one height in every state, so that a change of state does not move the entries below it. */
export function HistoryStatus({ history: { status, retry } }: Props) {
  if (status === 'failed') {
    return (
      <Touchable onPress={retry} style={styles.status}>
        <Text variant="label" color="accent" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Older history did not load. Try again
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.status}>
      {status === 'loading' && <Spinner />}
      {status === 'offline' && (
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Older history loads when you are back online
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
});
