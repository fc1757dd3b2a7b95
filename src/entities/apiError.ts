export type ApiFailure = {
  /** The server's stable error code, or `no_connection` or `timeout`. */
  code: string;
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  /** The parsed response body. */
  body?: unknown;
};

export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  readonly body: unknown;

  constructor({ code, status, body }: ApiFailure) {
    super(`Request failed with code=${code}, status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.body = body;
  }
}

/** Builds the error for a refused response. A proxy's error page has no `code`. */
export function createResponseError(status: number, body: unknown): ApiError {
  const hasCode = typeof body === 'object' && body !== null && 'code' in body;
  return new ApiError({ code: hasCode ? String(body.code) : 'unknown', status, body });
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Whether the same request may succeed later. After a 401 that is the user's next sign-in. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || error.status >= 500 || [401, 408, 429].includes(error.status);
}

export function toApiFailure(error: unknown): ApiFailure {
  if (!(error instanceof ApiError)) return { code: 'unknown', status: null };
  return { code: error.code, status: error.status, body: error.body };
}
