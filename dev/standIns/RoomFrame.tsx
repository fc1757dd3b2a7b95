import { useEffect, useRef } from 'react';

import type { RoomViewProps } from '../../src/clients/meetingClients';
import { isRoomEvent } from '../../src/entities/meetings/roomEvents';

/** Stands in for the WebView. An iframe reports no load errors and cannot restrict navigation. */
export function RoomFrame({ url, backgroundColor, onLoad, onEvent }: RoomViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent) {
      if (source === frameRef.current?.contentWindow && isRoomEvent(data)) onEvent(data);
    }
    addEventListener('message', handleMessage);
    return () => removeEventListener('message', handleMessage);
  }, [onEvent]);

  return (
    <iframe
      ref={frameRef}
      title="Meeting room"
      src={url}
      allow="camera; microphone; autoplay; screen-wake-lock"
      style={{ flex: 1, width: '100%', border: 0, backgroundColor }}
      onLoad={onLoad}
    />
  );
}
