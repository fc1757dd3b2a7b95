import { accountErrorMessages } from './account/errorMessages';
import { type ApiFailure, toApiFailure } from './apiError';
import { appointmentEditorErrorMessages } from './appointmentEditor/errorMessages';
import { appointmentErrorMessages } from './appointments/errorMessages';
import { chatErrorMessages } from './chat/errorMessages';
import { groupErrorMessages } from './groups/errorMessages';
import { imageErrorMessages } from './images/errorMessages';
import { meetingErrorMessages } from './meetings/errorMessages';
import { newsErrorMessages } from './news/errorMessages';

const MESSAGES_BY_CODE: Record<string, string> = {
  no_connection: 'No connection',
  timeout: 'No connection',
  invalid_credentials: 'Wrong e-mail or password',
  invalid_code: 'This code is wrong or has expired',
  ...accountErrorMessages,
  ...appointmentEditorErrorMessages,
  ...appointmentErrorMessages,
  ...chatErrorMessages,
  ...groupErrorMessages,
  ...imageErrorMessages,
  ...meetingErrorMessages,
  ...newsErrorMessages,
};

const MESSAGES_BY_STATUS: Record<number, string> = {
  401: 'Please sign in again',
  403: 'No access',
  404: 'This is no longer available',
  409: 'Someone changed this in the meantime',
  413: 'This is too large to send',
  422: 'Some of the details are not valid',
  429: 'Too many attempts. Please wait a few minutes.',
};

export function getFailureMessage({ code, status }: ApiFailure): string {
  return MESSAGES_BY_CODE[code] ?? MESSAGES_BY_STATUS[status ?? 0] ?? 'Something went wrong. Please try again.';
}

/** Returns the text that the user reads for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return getFailureMessage(toApiFailure(error));
}
