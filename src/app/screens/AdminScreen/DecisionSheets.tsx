import { useState } from 'react';

import { MAX_REJECTION_REASON_LENGTH } from '../../../entities/account/deletionRequests';
import type { Person } from '../../../entities/people';
import { ErasureSummary } from '../../components/ErasureSummary';
import { RequestSheet } from '../../components/RequestSheet';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { useSession } from '../../contexts/SessionContext';

export type Decision = { requestId: string; person: Person; state: 'done' | 'rejected' };

type Props = { decision: Decision | null; onClose: () => void };

export function DecisionSheets({ decision, onClose }: Props) {
  const session = useSession();
  const showToast = useToast();
  // A reason survives closing the sheet, but is never offered for another person's request.
  const [draft, setDraft] = useState({ requestId: '', reason: '' });
  const reason = draft.requestId === decision?.requestId ? draft.reason : '';

  async function sendDecision(): Promise<void> {
    if (!decision) return;
    const { requestId, state } = decision;
    await session.api.PATCH('/deletion-requests/{request_id}', {
      params: { path: { request_id: requestId } },
      body: state === 'done' ? { state } : { state, reason },
    });
    await session.synchronize();
    showToast(state === 'done' ? 'The account and its data are deleted' : 'Request rejected');
  }

  return (
    <>
      <RequestSheet
        destructive
        visible={decision?.state === 'done'}
        title={`Delete ${decision?.person.displayName}?`}
        message="They are signed out and get one last e-mail as confirmation. This cannot be undone."
        confirmLabel="Delete for good"
        sendRequest={sendDecision}
        onClose={onClose}
      >
        {decision && <ErasureSummary role={decision.person.role} />}
      </RequestSheet>
      <RequestSheet
        visible={decision?.state === 'rejected'}
        title="Reject the request?"
        message={`${decision?.person.displayName} sees your reason and can ask again.`}
        confirmLabel="Reject request"
        confirmDisabled={reason.trim() === ''}
        sendRequest={sendDecision}
        onClose={onClose}
      >
        <TextField
          label="Reason"
          multiline
          maxLength={MAX_REJECTION_REASON_LENGTH}
          value={reason}
          onChangeText={(text) => setDraft({ requestId: decision?.requestId ?? '', reason: text })}
        />
      </RequestSheet>
    </>
  );
}
