import { REQUEST_TIMEOUT_MS } from '../../clients/api';
import { ApiError, createResponseError } from '../../entities/apiError';
import type { LocalImage } from '../../entities/images/attachments';
import type { Session } from '../session/session';

/** Progress reaches 1 when the last bytes enter the socket's buffer, which a weak connection drains slowly. */
const RESPONSE_TIMEOUT_MS = 60_000;

type Options = { controller: AbortController; onProgress(progress: number): void };

/** Sends one file. It times out when it makes no progress, however long the whole upload takes. */
export async function transferImage(session: Session, image: LocalImage, options: Options): Promise<void> {
  const { images, server } = session.clients;
  const { controller, onProgress } = options;
  const uri = await images.files.getStoredUri(image.id);
  let stallTimer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

  function handleProgress(progress: number): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), progress < 1 ? REQUEST_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
    onProgress(progress);
  }

  const { status, body } = await images.uploader
    .upload({
      url: `${server.url}/images`,
      token: session.credentials.token,
      imageId: image.id,
      uri,
      mime: image.mime,
      signal: controller.signal,
      onProgress: handleProgress,
    })
    .catch(() => {
      throw new ApiError({ code: controller.signal.aborted ? 'timeout' : 'no_connection', status: null });
    })
    .finally(() => clearTimeout(stallTimer));
  if (status >= 300) throw createResponseError(status, body);
}
