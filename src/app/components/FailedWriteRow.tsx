import type { StyleProp, ViewStyle } from 'react-native';

import { getFailureMessage } from '../../entities/errorMessages';
import type { QueuedWrite } from '../../entities/writes';
import { discardWrite, retryWrite } from '../../usecases/queue/enqueueWrite';
import { useSession } from '../contexts/SessionContext';
import { NoticeBanner } from './NoticeBanner';

type Props = { write: QueuedWrite; title?: string; style?: StyleProp<ViewStyle> };

/** Says why the server refused `write` and offers to retry or discard it. Renders nothing for any other write. */
export function FailedWriteRow({ write, title = 'Not sent', style }: Props) {
  const session = useSession();
  if (!write.failure) return null;

  return (
    <NoticeBanner
      tone="danger"
      title={title}
      message={getFailureMessage(write.failure)}
      actions={[
        { label: 'Try again', onPress: () => void retryWrite(session, write) },
        { label: 'Discard', onPress: () => void discardWrite(session, write) },
      ]}
      style={style}
    />
  );
}
