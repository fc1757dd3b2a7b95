import Joi from 'joi';

import type { components } from '../../generated/api';
import type { Attachment } from '../images/attachments';
import { type IsoWeek, MENU_DAY_COUNT } from './menus';
import type { Post } from './posts';

export type PostContent = Required<Omit<components['schemas']['SavePostRequest'], 'baseRevision' | 'replaceMenu'>>;

/** The editor's values, as plain JSON. The menu fields are kept while `type` is news, in case it changes back. */
export type PostForm = Pick<Post, 'id' | 'type' | 'title' | 'body' | 'menuDays' | 'published'> & {
  menuWeek: IsoWeek;
  attachments: Attachment[];
  /** The revision that editing started from, or 0 for a new post. */
  baseRevision: number;
};

export const MAX_POST_IMAGE_COUNT = 10;
const DEFAULT_MENU_TITLE = 'Canteen menu';

export const menuDaySchema = Joi.string()
  .trim()
  .allow('')
  .max(500)
  .messages({ 'string.max': 'Use at most 500 characters for a day' });

export const postFormSchema = Joi.object({
  title: Joi.string()
    .trim()
    .max(150)
    .messages({ 'string.empty': 'Enter a title', 'string.max': 'Use at most 150 characters for the title' }),
  body: Joi.string()
    .trim()
    .allow('')
    .max(10_000)
    .messages({ 'string.max': 'Use at most 10,000 characters for the text' }),
  menuDays: Joi.when('type', { is: 'menu', then: Joi.array().items(menuDaySchema) }),
});

function padMenuDays(menuDays: readonly string[]): string[] {
  return Array.from({ length: MENU_DAY_COUNT }, (_, index) => menuDays[index] ?? '');
}

export function createPostForm(id: string, type: Post['type'], menuWeek: IsoWeek): PostForm {
  const title = type === 'menu' ? DEFAULT_MENU_TITLE : '';
  const menuDays = padMenuDays([]);
  return { id, type, title, body: '', menuWeek, menuDays, attachments: [], published: false, baseRevision: 0 };
}

export function toPostForm(post: Post, defaultWeek: IsoWeek): PostForm {
  const { id, type, title, body, published } = post;
  return {
    id,
    type,
    title,
    body,
    menuWeek: post.menuWeek ?? defaultWeek,
    menuDays: padMenuDays(post.menuDays),
    attachments: post.images,
    published,
    baseRevision: post.revision,
  };
}

/** Changes the type, and with it a title that the user has not typed. */
export function changePostType(form: PostForm, type: Post['type']): PostForm {
  const hasOwnTitle = form.title !== '' && form.title !== DEFAULT_MENU_TITLE;
  const defaultTitle = type === 'menu' ? DEFAULT_MENU_TITLE : '';
  return { ...form, type, title: hasOwnTitle ? form.title : defaultTitle };
}

/** Takes the dishes of `menu`, and its text unless the form has one. Images show one week, so they are not copied. */
export function copyMenu(form: PostForm, menu: Post): PostForm {
  return { ...form, menuDays: padMenuDays(menu.menuDays), body: form.body || menu.body };
}

export function toPostContent({
  type,
  title,
  body,
  menuWeek,
  menuDays,
  attachments,
  published,
}: PostForm): PostContent {
  const menuFields = type === 'menu' ? { menuWeek, menuDays } : { menuWeek: null, menuDays: [] };
  return { type, title, body, imageIds: attachments.map(({ id }) => id), published, ...menuFields };
}
