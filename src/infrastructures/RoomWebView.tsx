import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { RoomViewProps } from '../clients/meetingClients';
import { isRoomEvent } from '../entities/meetings/roomEvents';
import { BLANK_URL, classifyNavigation } from '../entities/meetings/roomNavigation';

const FORWARD_EVENTS_SCRIPT = `
  window.onmessage = function (event) {
    if (event.source === window && typeof event.data === 'string') window.ReactNativeWebView.postMessage(event.data);
  };
  true;
`;

/** On iOS the library opens a `uri` without a host as a file, which throws, and it ignores an empty `html`. */
const BLANK_SOURCE = { html: '<!doctype html>' };

/** BigBlueButton refuses an iOS browser that does not name itself Safari. */
const USER_AGENT_SUFFIX = Platform.OS === 'ios' ? `Version/${Platform.Version} Mobile/15E148 Safari/604.1` : undefined;

export function RoomWebView({ url, backgroundColor, onLoad, onError, onEvent }: RoomViewProps) {
  /** Android grants the camera and the microphone to whichever page is open. */
  function shouldStartLoad(request: { url: string }): boolean {
    const navigation = classifyNavigation(request.url, url);
    if (navigation === 'exit') onEvent('leave');
    return navigation === 'allow';
  }

  return (
    <WebView
      source={url === BLANK_URL ? BLANK_SOURCE : { uri: url }}
      style={{ backgroundColor }}
      // The library's own filter matches by prefix and hands every other address to another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // With a handler, a link to a new window opens nothing.
      onOpenWindow={() => {}}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElsePrompt"
      applicationNameForUserAgent={USER_AGENT_SUFFIX}
      // The page applies the text size setting itself, with the limits that its tiles need.
      textZoom={100}
      bounces={false}
      overScrollMode="never"
      injectedJavaScript={FORWARD_EVENTS_SCRIPT}
      onMessage={({ nativeEvent }) => isRoomEvent(nativeEvent.data) && onEvent(nativeEvent.data)}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
