export const newsErrorMessages: Record<string, string> = {
  menu_exists: 'This week already has a published menu',
  post_changed: 'This post was changed in the meantime',
};
