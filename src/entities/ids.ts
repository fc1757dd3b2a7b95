import { customAlphabet } from 'nanoid';

const createHexDigits = customAlphabet('0123456789abcdef');
const createVariantDigit = customAlphabet('89ab', 1);

/** Returns a random version 4 UUID. */
export function createId(): string {
  return [
    createHexDigits(8),
    createHexDigits(4),
    `4${createHexDigits(3)}`,
    `${createVariantDigit()}${createHexDigits(3)}`,
    createHexDigits(12),
  ].join('-');
}
