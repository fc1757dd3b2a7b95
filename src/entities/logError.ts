/** Logs the failure of background work that no screen reports and that a later attempt repeats. */
export function logError(error: unknown): undefined {
  console.warn(error);
}
