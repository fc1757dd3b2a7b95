import { useEffect, useState } from 'preact/hooks';

import type { RoomState } from '../store';

const NOTICE_DURATION_MS = 4000;

export function Notice({ notice }: Pick<RoomState, 'notice'>) {
  const [expiredNotice, setExpiredNotice] = useState<typeof notice>(null);
  useEffect(() => {
    const timer = setTimeout(() => setExpiredNotice(notice), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return <div role="status">{notice && notice !== expiredNotice && <p class="notice">{notice.text}</p>}</div>;
}
