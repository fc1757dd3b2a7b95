import { countNewsBadge } from '../../../src/entities/news/badge';
import { listNewsNotices } from '../../../src/entities/news/notices';
import { findFeedGap, splitParagraphs } from '../../../src/entities/news/posts';
import { NEWS_THREAD_ID } from '../../../src/entities/threads/readMarkers';
import { buildMenu, buildPost } from '../../support/factories/news';
import { buildAccount } from '../../support/factories/people';
import { buildSnapshot } from '../../support/factories/sync';

describe('the badge', () => {
  const account = buildAccount();

  test('counts the posts after the read marker', () => {
    const posts = [1, 2, 3].map((sequence) => buildPost({ sequence }));
    const readMarkers = [{ id: NEWS_THREAD_ID, scopeId: account.id, readSequence: 1, muted: false }];

    expect(countNewsBadge(buildSnapshot({ account, upserts: { posts, readMarkers } }))).toBe(2);
  });

  test.each([
    ['a menu', buildMenu()],
    ['the user’s own post', buildPost({ authorId: account.id })],
    ['a post older than the account', buildPost({ publishedAt: '2026-08-01T08:00:00Z' })],
  ])('ignores %s', (_, post) => {
    expect(countNewsBadge(buildSnapshot({ account, upserts: { posts: [post] } }))).toBe(0);
  });
});

describe('notices', () => {
  test('one unread post links to that post', () => {
    const post = buildPost({ title: 'Open day', body: 'On Friday.\n\nAll welcome.' });

    expect(listNewsNotices(buildSnapshot({ upserts: { posts: [post] } }))).toMatchObject([
      { kind: 'news', title: 'Open day', body: 'On Friday. All welcome.', link: `posts/${post.id}` },
    ]);
  });

  test('several unread posts share one notice that links to the feed', () => {
    const posts = [buildPost({ sequence: 2, title: 'Latest' }), buildPost({ sequence: 1 })];

    expect(listNewsNotices(buildSnapshot({ upserts: { posts } }))).toMatchObject([
      { title: '2 new posts', body: 'Latest', link: 'news' },
    ]);
  });

  test('a menu has no notice', () => {
    expect(listNewsNotices(buildSnapshot({ upserts: { posts: [buildMenu()] } }))).toEqual([]);
  });
});

describe('findFeedGap', () => {
  const oldest = buildPost();
  const middle = buildPost({ previousPostId: oldest.id });
  const newest = buildPost({ previousPostId: middle.id });

  test('finds nothing in a complete feed', () => {
    expect(findFeedGap([newest, middle, oldest])).toBeUndefined();
  });

  test('is not misled by an older post that was cached on its own', () => {
    expect(findFeedGap([newest, oldest])).toBe(newest);
  });
});

test('empty lines separate paragraphs, and single line breaks stay', () => {
  expect(splitParagraphs('One\ntwo\r\n \r\n\r\nThree')).toEqual(['One\ntwo', 'Three']);
});
