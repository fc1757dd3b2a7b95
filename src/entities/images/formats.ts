export type ImageMime = 'image/jpeg' | 'image/png' | 'image/heic';

export const HEADER_BYTE_COUNT = 12;

const SIGNATURES: [ImageMime, RegExp][] = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n/],
  ['image/heic', /^.{4}ftyp(he[iv][cmsx]|mif1|msf1)/s],
];

/** Returns the type of the file that starts with `header`, or undefined when the app does not accept it. */
export function detectImageMime(header: readonly number[]): ImageMime | undefined {
  const text = String.fromCharCode(...Uint8Array.from(header));
  return SIGNATURES.find(([, signature]) => signature.test(text))?.[0];
}
