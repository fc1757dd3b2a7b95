import { useState } from 'react';

import type { MeetingSource } from '../../../entities/meetings/meeting';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { ThemeProvider } from '../../styles/ThemeProvider';
import { JoinAttempt } from './JoinAttempt';
import { JoiningState } from './JoiningState';
import { PermissionState } from './PermissionState';
import { useMediaPermissions } from './useMediaPermissions';

export function MeetingScreen({ route }: ScreenProps<'Meeting'>) {
  return (
    <ThemeProvider colorScheme="dark">
      <Screen grouped>
        <MeetingContent source={route.params} />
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
