import type { Call } from '../call';
import { Sheet } from './Sheet';

type Props = { call: Call; onClose(): void };

export function LeaveSheet({ call, onClose }: Props) {
  function endMeeting() {
    call.endMeeting();
    onClose();
  }

  return (
    <Sheet title="Leave the meeting?" onClose={onClose}>
      <p class="sheet-message">If you end it, everyone is disconnected. If you leave, the others can carry on.</p>
      <div class="buttons">
        <button class="button danger" onClick={endMeeting}>
          End for everyone
        </button>
        {/* Last, because a double tap on the hang-up button lands here. */}
        <button class="button" onClick={call.leave}>
          Leave meeting
        </button>
      </div>
    </Sheet>
  );
}
