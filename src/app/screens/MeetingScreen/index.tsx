import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar } from 'react-native';

import type { MeetingSource } from '../../../entities/meetings/meeting';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { useTheme } from '../../styles/theme';
import { ThemeProvider } from '../../styles/ThemeProvider';
import { JoinAttempt } from './JoinAttempt';
import { JoiningState } from './JoiningState';
import { PermissionState } from './PermissionState';
import { useMediaPermissions } from './useMediaPermissions';

export function MeetingScreen({ route }: ScreenProps<'Meeting'>) {
  const isAppLight = useTheme().scheme === 'light';
  const isCovered = !useIsFocused();
  return (
    <ThemeProvider colorScheme="dark">
      {isCovered && isAppLight && <StatusBar barStyle="dark-content" />}
      <Screen grouped>
        <MeetingContent key={route.params.sourceId} source={route.params} />
      </Screen>
    </ThemeProvider>
  );
}

function MeetingContent({ source }: { source: MeetingSource }) {
  const { granted, recheck } = useMediaPermissions();
  const [audioOnly, setAudioOnly] = useState(false);
  const [attempt, setAttempt] = useState(1);

  if (!granted) return <JoiningState />;
  if (!granted.microphone || !(granted.camera || audioOnly)) {
    return <PermissionState granted={granted} onReturn={recheck} onJoinWithAudio={() => setAudioOnly(true)} />;
  }
  return <JoinAttempt key={attempt} source={source} audioOnly={audioOnly} onRetry={() => setAttempt(attempt + 1)} />;
}
