import type { imageErrorMessages } from './errorMessages';

export type ImageErrorCode = keyof typeof imageErrorMessages;

/** The phone's refusal of an image, before any upload. */
export class ImageError extends Error {
  readonly code: ImageErrorCode;

  constructor(code: ImageErrorCode) {
    super(`Image rejected with code=${code}`);
    this.name = 'ImageError';
    this.code = code;
  }
}
