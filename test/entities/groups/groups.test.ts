import { countGroupsBadge } from '../../../src/entities/groups/badge';
import {
  buildGroupThread,
  filterDiscussions,
  formatLatestPost,
  listDiscussions,
} from '../../../src/entities/groups/groups';
import { listGroupNotices } from '../../../src/entities/groups/notices';
import { buildGroup, buildGroupPost } from '../../support/factories/groups';
import { buildAccount, buildPerson } from '../../support/factories/people';
import { buildSnapshot } from '../../support/factories/sync';

const account = buildAccount();
const owner = buildPerson({ displayName: 'Michael Okafor' });
const group = buildGroup({ ownerId: owner.id });
const firstPost = buildGroupPost(group, { sequence: 1, text: 'Good morning' });
const secondPost = buildGroupPost(group, { sequence: 2, text: 'Bring a calculator' });

function buildGroupSnapshot({ groupPosts = [firstPost, secondPost], readSequence = 0, muted = false } = {}) {
  const readMarkers = [{ id: group.id, scopeId: account.id, readSequence, muted }];
  return buildSnapshot({ account, upserts: { people: [owner], groups: [group], groupPosts, readMarkers } });
}

test('the badge counts the posts after the read position', () => {
  expect(countGroupsBadge(buildGroupSnapshot({ readSequence: 1 }))).toBe(1);
});

test('the badge leaves out own posts', () => {
  expect(countGroupsBadge(buildGroupSnapshot({ groupPosts: [{ ...firstPost, authorId: account.id }] }))).toBe(0);
});

test('the badge leaves out a muted group', () => {
  expect(countGroupsBadge(buildGroupSnapshot({ muted: true }))).toBe(0);
});

test('a group has one notice, about its latest unread post', () => {
  expect(listGroupNotices(buildGroupSnapshot())).toMatchObject([
    {
      kind: 'groupPost',
      title: 'Electronics 26',
      body: 'Michael Okafor: Bring a calculator',
      link: `groups/${group.id}`,
    },
  ]);
});

test('a muted group has no notice', () => {
  expect(listGroupNotices(buildGroupSnapshot({ muted: true }))).toEqual([]);
});

test('the preview skips a deleted post', () => {
  const snapshot = buildGroupSnapshot({ groupPosts: [firstPost, { ...secondPost, text: '', deleted: true }] });

  const preview = formatLatestPost(buildGroupThread(snapshot, group), snapshot.collections.people, account.id);

  expect(preview).toBe('Michael: Good morning');
});

describe('the list', () => {
  const newerGroup = buildGroup({ name: 'Repair café', createdAt: '2026-12-01T08:00:00Z' });
  const discussions = listDiscussions(
    buildSnapshot({ upserts: { groups: [newerGroup, group], groupPosts: [firstPost] } }),
  );
  const listNames = (query: string) => filterDiscussions(discussions, query).map((item) => item.group.name);

  test('starts with the group that has the latest post', () => {
    expect(listNames('')).toEqual(['Electronics 26', 'Repair café']);
  });

  test('is searched without regard to case and accents', () => {
    expect(listNames('CAFE')).toEqual(['Repair café']);
  });
});
