import { logError } from '../../entities/logError';

/**
 * Awaits `submission`, a call to the push gateway, and returns whether the system accepted it. A rejected notice is
 * removed from `log`, so that the next update tries it again, and does not stop the notices after it.
 */
export async function submitNotice(submission: Promise<void>, noticeId: string, log: object): Promise<boolean> {
  try {
    await submission;
    return true;
  } catch (error) {
    logError(error);
    Reflect.deleteProperty(log, noticeId);
    return false;
  }
}
