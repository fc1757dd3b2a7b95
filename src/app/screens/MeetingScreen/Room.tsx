import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '../../../clients/api';
import type { RoomEvent } from '../../../entities/meetings/roomEvents';
import { addFontScale, BLANK_URL } from '../../../entities/meetings/roomNavigation';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useClients } from '../../contexts/RootContext';
import { useTheme } from '../../styles/theme';
import { JoinErrorState } from './JoinErrorState';
import { JoiningState } from './JoiningState';

type Props = { joinUrl: string; onRetry(): void };

/** `unloading` follows a confirmed back action: the page is replaced first, so that it tells the others. */
type Phase = 'loading' | 'inCall' | 'callOver' | 'unloading' | 'left' | 'failed';

export function Room({ joinUrl, onRetry }: Props) {
  const navigation = useNavigation();
  const { RoomView } = useClients().meetings;
  const { colors } = useTheme();
  // Computed once, because a change would reload the page.
  const [roomUrl] = useState(() => addFontScale(joinUrl, PixelRatio.getFontScale()));
  const [phase, setPhase] = useState<Phase>('loading');
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(phase === 'inCall', ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (phase === 'left') navigation.goBack();
  }, [phase, navigation]);

  useEffect(() => {
    if (phase !== 'loading') return undefined;
    const timer = setTimeout(() => setPhase('failed'), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function handleEvent(event: RoomEvent) {
    if (phase === 'unloading') return;
    if (event === 'rejoin') onRetry();
    else setPhase(event === 'leave' ? 'left' : 'callOver');
  }

  if (phase === 'failed') return <JoinErrorState message="The room could not be loaded" onRetry={onRetry} />;

  return (
    <>
      <RoomView
        url={phase === 'unloading' ? BLANK_URL : roomUrl}
        backgroundColor={colors.backgroundGrouped}
        onLoad={() => setPhase((current) => (current === 'loading' ? 'inCall' : current))}
        onError={() => setPhase((current) => (current === 'unloading' ? current : 'failed'))}
        onEvent={handleEvent}
      />
      {phase === 'loading' && (
        <View style={StyleSheet.absoluteFill}>
          <JoiningState />
        </View>
      )}
      <ConfirmationSheet
        destructive
        visible={phase === 'inCall' && blockedAction !== undefined}
        title="Leave the meeting?"
        message="You can join again for as long as it is running."
        confirmLabel="Leave"
        dismissLabel="Stay"
        onConfirm={() => setPhase('unloading')}
        onClose={() => setBlockedAction(undefined)}
        onHidden={() => phase === 'unloading' && blockedAction && navigation.dispatch(blockedAction)}
      />
    </>
  );
}
