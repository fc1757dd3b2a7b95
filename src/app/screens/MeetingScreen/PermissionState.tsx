import MicrophoneOffIcon from '@material-symbols/svg-400/rounded/mic_off.svg';
import CameraOffIcon from '@material-symbols/svg-400/rounded/videocam_off.svg';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { logError } from '../../../entities/logError';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { useClients } from '../../contexts/RootContext';
import { MessageLayout, SYMBOL_SIZE } from './MessageLayout';
import type { GrantedPermissions } from './useMediaPermissions';

type Props = {
  granted: GrantedPermissions;
  /** The user has come back to the app, possibly from the settings. */
  onReturn(): void;
  onJoinWithAudio(): void;
};

function describeMissingPermissions({ camera, microphone }: GrantedPermissions) {
  if (microphone) {
    return { title: 'Allow the camera', message: 'Skillyard needs your camera so that the others can see you.' };
  }
  if (camera) {
    return {
      title: 'Allow the microphone',
      message: 'Skillyard needs your microphone so that the others can hear you.',
    };
  }
  return {
    title: 'Allow the camera and microphone',
    message: 'Skillyard needs both so that the others can see and hear you.',
  };
}

export function PermissionState({ granted, onReturn, onJoinWithAudio }: Props) {
  const navigation = useNavigation();
  const { appState, permissions } = useClients();
  useEffect(() => appState.subscribe((isActive) => isActive && onReturn()), [appState, onReturn]);

  return (
    <MessageLayout
      symbol={<Icon source={granted.camera ? MicrophoneOffIcon : CameraOffIcon} size={SYMBOL_SIZE} color="accent" />}
      {...describeMissingPermissions(granted)}
    >
      <Button label="Open settings" onPress={() => permissions.openSettings().catch(logError)} />
      {granted.microphone && <Button label="Join with audio only" variant="tonal" onPress={onJoinWithAudio} />}
      <Button label="Go back" variant="neutral" onPress={navigation.goBack} />
    </MessageLayout>
  );
}
