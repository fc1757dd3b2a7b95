import { tokenize } from 'linkifyjs';

/** A run of text. `url` is set when the run is a link. */
type TextSegment = { text: string; url?: string };

/** Other schemes could make the phone open a local file or another app. */
const ALLOWED_URL = /^(https?|mailto):/i;

/** Splits `text` at its web and e-mail addresses. An address without a scheme gets `https`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return ALLOWED_URL.test(url) ? { text: token.toString(), url } : { text: token.toString() };
  });
}
