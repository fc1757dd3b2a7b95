import { splitLinks } from '../../../src/entities/threads/links';

function listUrls(text: string): string[] {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

test.each([
  ['See https://example.org/a?b=1.', 'https://example.org/a?b=1'],
  ['(www.example.org)', 'https://www.example.org'],
  ['Write to office@example.org', 'mailto:office@example.org'],
])('%s links to %s', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each(['file:///etc/hosts', 'javascript:alert(1)', 'skillyard://admin', 'It measures 4.7 ohms'])(
  '%s stays text',
  (text) => {
    expect(listUrls(text)).toEqual([]);
  },
);

test('the segments add up to the text', () => {
  const text = 'Line one\n\n<b>example.org</b> مرحباً 😀';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
