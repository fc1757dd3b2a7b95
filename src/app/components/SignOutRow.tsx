import LogoutIcon from '@material-symbols/svg-400/rounded/logout.svg';
import { useState } from 'react';
import { useStore } from 'zustand';

import { logError } from '../../entities/logError';
import { listUnsentWrites } from '../../entities/writes';
import { signOut } from '../../usecases/session/signOut';
import { useRoot } from '../contexts/RootContext';
import { useSession } from '../contexts/SessionContext';
import { ConfirmationSheet } from './ConfirmationSheet';
import { ListRow } from './ListRow';

function describeSignOut(unsentCount: number): string {
  if (unsentCount === 0) return 'This phone will get no more reminders until you sign in again.';
  if (unsentCount === 1) return '1 item has not been sent yet. It will be lost if you sign out now.';
  return `${unsentCount} items have not been sent yet. They will be lost if you sign out now.`;
}

/** A row for a `ListSection`. */
export function SignOutRow() {
  const root = useRoot();
  const session = useSession();
  const unsentCount = useStore(session.queue.store, ({ writes }) => listUnsentWrites(writes).length);
  const [step, setStep] = useState<'idle' | 'asking' | 'confirmed'>('idle');

  return (
    <>
      <ListRow title="Sign out" icon={LogoutIcon} hasChevron={false} onPress={() => setStep('asking')} />
      <ConfirmationSheet
        visible={step !== 'idle'}
        title="Sign out?"
        message={describeSignOut(unsentCount)}
        confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
        dismissLabel="Stay signed in"
        destructive={unsentCount > 0}
        submitting={step === 'confirmed'}
        onConfirm={() => {
          setStep('confirmed');
          signOut(root, session).catch(logError);
        }}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
