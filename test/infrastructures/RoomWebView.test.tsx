import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { BLANK_URL } from '../../src/entities/meetings/roomNavigation';
import { RoomWebView } from '../../src/infrastructures/RoomWebView';

// The library's iOS component runs. Only its native module and its native view are replaced.
const mockDecideNavigation = jest.fn();
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (isAllowed: boolean) => mockDecideNavigation(isAllowed),
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => 'RNCWebView');

const JOIN_URL = 'https://centre.example/rooms/1#token=secret';

async function renderWebView(url = JOIN_URL) {
  const handlers = { onLoad: jest.fn(), onError: jest.fn(), onEvent: jest.fn() };
  await render(<RoomWebView url={url} backgroundColor="black" {...handlers} />);
  const [nativeView] = screen.container.queryAll(({ type }) => type === 'RNCWebView');
  if (!nativeView) throw new Error('RoomWebView rendered no RNCWebView');

  const emitNativeEvent = (name: string, nativeEvent: object = {}) =>
    fireEvent(nativeView, name, { nativeEvent, persist: jest.fn(), isDefaultPrevented: () => false });
  return { ...handlers, nativeView, emitNativeEvent };
}

beforeEach(() => jest.clearAllMocks());

test('the join link is loaded', async () => {
  const { nativeView } = await renderWebView();

  expect(nativeView.props.newSource).toEqual({ uri: JOIN_URL });
});

test('the blank page is loaded as HTML, because iOS throws on a URI without a host', async () => {
  const { nativeView } = await renderWebView(BLANK_URL);

  expect(nativeView.props.newSource).toEqual({ html: expect.stringMatching(/./) });
});

test.each([
  ['https://centre.example/rooms/2', true],
  ['https://centre.example.test/rooms/2', false],
  ['tel:123', false],
])('a navigation to %s is decided as %s and opens no other app', async (url, isAllowed) => {
  const { emitNativeEvent } = await renderWebView();

  await emitNativeEvent('shouldStartLoadWithRequest', { url });

  expect(mockDecideNavigation.mock.calls).toEqual([[isAllowed]]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("BigBlueButton's logout address leaves the meeting", async () => {
  const { emitNativeEvent, onEvent } = await renderWebView();

  await emitNativeEvent('shouldStartLoadWithRequest', { url: 'https://centre.example/rooms/left?reason=logout' });

  expect(onEvent.mock.calls).toEqual([['leave']]);
});

test('only room events are passed on', async () => {
  const { emitNativeEvent, onEvent } = await renderWebView();

  await emitNativeEvent('message', { data: 'unknown' });
  await emitNativeEvent('message', { data: 'closed' });

  expect(onEvent.mock.calls).toEqual([['closed']]);
});

test('a finished load is reported', async () => {
  const { emitNativeEvent, onLoad } = await renderWebView();

  await emitNativeEvent('loadingFinish', { url: JOIN_URL });

  expect(onLoad).toHaveBeenCalledTimes(1);
});

test.each(['loadingError', 'httpError', 'contentProcessDidTerminate'])('%s is reported as an error', async (name) => {
  const { emitNativeEvent, onError } = await renderWebView();

  await emitNativeEvent(name);

  expect(onError).toHaveBeenCalledTimes(1);
});
