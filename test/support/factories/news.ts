import { createId } from '../../../src/entities/ids';
import { toIsoWeek } from '../../../src/entities/news/menus';
import type { Post } from '../../../src/entities/news/posts';
import { NEWS_THREAD_ID } from '../../../src/entities/threads/readMarkers';

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: createId(),
    scopeId: NEWS_THREAD_ID,
    type: 'news',
    title: 'Job fair',
    body: 'Bring your CV.',
    imageIds: [],
    images: [],
    menuWeek: null,
    menuDays: [],
    authorId: null,
    published: true,
    publishedAt: '2027-01-11T08:00:00Z',
    updatedAt: '2027-01-11T08:00:00Z',
    sequence: 1,
    revision: 1,
    previousPostId: null,
    ...overrides,
  };
}

export function buildMenu(overrides: Partial<Post> = {}): Post {
  return buildPost({
    type: 'menu',
    title: 'Canteen menu',
    body: '',
    menuWeek: toIsoWeek(Date.now()),
    menuDays: ['Soup', 'Curry', 'Goulash', 'Falafel', 'Fish'],
    ...overrides,
  });
}
