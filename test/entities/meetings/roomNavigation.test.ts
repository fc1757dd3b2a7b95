import { addFontScale, classifyNavigation } from '../../../src/entities/meetings/roomNavigation';

const joinUrl = 'https://meet.centre.example/bigbluebutton/api/join?meetingID=1';

test.each([joinUrl, 'https://meet.centre.example/html5client/', 'about:blank'])('%s is allowed', (url) => {
  expect(classifyNavigation(url, joinUrl)).toBe('allow');
});

test.each([
  'https://other.example/',
  'https://meet.centre.example.other.example/',
  'https://meet.centre.example@other.example/',
  'https://meet.centre.example:8443/',
  'http://meet.centre.example/',
  'data:text/html,hello',
  'tel:112',
])('%s is blocked', (url) => {
  expect(classifyNavigation(url, joinUrl)).toBe('block');
});

test('an origin matches as a browser writes it', () => {
  expect(classifyNavigation('https://centre.example/rooms/1', 'https://Centre.example:443/rooms/1')).toBe('allow');
});

test('the built-in room is told the text size', () => {
  expect(addFontScale('https://centre.example/rooms/1#token=a', 2)).toBe(
    'https://centre.example/rooms/1#token=a&fontScale=2',
  );
});

test('a signed BigBlueButton link stays unchanged', () => {
  expect(addFontScale(joinUrl, 2)).toBe(joinUrl);
});

test('the logout address of BigBlueButton exits the room', () => {
  expect(classifyNavigation('https://api.centre.example/rooms/left?reason=left', joinUrl)).toBe('exit');
});
