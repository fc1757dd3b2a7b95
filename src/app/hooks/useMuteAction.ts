import UnmuteIcon from '@material-symbols/svg-400/rounded/notifications.svg';
import MuteIcon from '@material-symbols/svg-400/rounded/notifications_off.svg';

import type { Thread } from '../../entities/threads/thread';
import { setThreadMuted } from '../../usecases/threads/readMarkers';
import type { SheetAction } from '../components/ActionSheet';
import { useSession } from '../contexts/SessionContext';

export function useMuteAction({ id, muted }: Thread, noun: 'chat' | 'group'): SheetAction {
  const session = useSession();
  return {
    label: muted ? 'Unmute' : 'Mute',
    description: muted ? `Get notifications from this ${noun} again` : `Get no notifications from this ${noun}`,
    icon: muted ? UnmuteIcon : MuteIcon,
    onPress: () => void setThreadMuted(session, id, !muted),
  };
}
