import { EXIT_ROOM_ID } from './roomEvents';

export const BLANK_URL = 'about:blank';

/** Browsers write an origin in lower case and without the default port. */
function getOrigin(url: string): string | undefined {
  return /^https?:\/\/[^/?#]+/.exec(url.toLowerCase())?.[0].replace(/:443$/, '');
}

/** The built-in room reads its options from the fragment. A link without one belongs to another provider. */
export function addFontScale(joinUrl: string, fontScale: number): string {
  return joinUrl.includes('#') ? `${joinUrl}&fontScale=${fontScale}` : joinUrl;
}

/** Decides what happens when the room that `joinUrl` opened navigates to `url`. */
export function classifyNavigation(url: string, joinUrl: string): 'allow' | 'block' | 'exit' {
  if (url.split('?')[0]?.endsWith(`/rooms/${EXIT_ROOM_ID}`)) return 'exit';

  const origin = getOrigin(url);
  const isSameOrigin = origin !== undefined && origin === getOrigin(joinUrl);
  return isSameOrigin || url === BLANK_URL ? 'allow' : 'block';
}
