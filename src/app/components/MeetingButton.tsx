import VideoIcon from '@material-symbols/svg-400/rounded/videocam-fill.svg';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MeetingSource } from '../../entities/meetings/meeting';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRunningMeeting } from '../hooks/useRunningMeeting';
import { spacing } from '../styles/metrics';
import { Button, type ButtonVariant } from './Button';
import { Text } from './Text';

type Props = MeetingSource & {
  /** A small button with a one-word label, for cards, headers and rows. */
  compact?: boolean;
  /** By default the button is filled while a meeting is running, and tonal otherwise. */
  variant?: ButtonVariant;
  style?: StyleProp<ViewStyle>;
};

export function MeetingButton({ sourceType, sourceId, compact = false, variant, style }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isRunning = useRunningMeeting(sourceId) !== undefined;
  const verb = isRunning ? 'Join' : 'Start';

  return (
    <View style={[styles.container, style]}>
      <Button
        label={compact ? verb : `${verb} meeting`}
        accessibilityLabel={`${verb} meeting`}
        icon={VideoIcon}
        variant={variant ?? (isRunning ? 'filled' : 'tonal')}
        compact={compact}
        disabled={!isOnline}
        // A notification can open a screen over a call. `pop` reuses the Meeting screen, so that two calls never run.
        onPress={() => navigation.navigate('Meeting', { sourceType, sourceId }, { pop: true })}
      />
      {!isOnline && !compact && (
        <Text variant="caption" color="textSecondary" align="center">
          Meetings need a connection
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
