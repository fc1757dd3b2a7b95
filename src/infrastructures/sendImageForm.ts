import type { UploadRequest, UploadResponse } from '../clients/imageClients';

/** Posts `form` with XMLHttpRequest, because `fetch` reports no upload progress. */
export function sendImageForm(
  form: FormData,
  { url, token, signal, onProgress }: UploadRequest,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.responseType = 'json';
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve({ status: request.status, body: request.response });
    request.onerror = () => reject(new Error(`POST ${url} received no response`));
    request.onabort = () => reject(new Error(`POST ${url} was aborted`));
    request.send(form);

    if (signal.aborted) request.abort();
    else signal.addEventListener('abort', () => request.abort());
  });
}
