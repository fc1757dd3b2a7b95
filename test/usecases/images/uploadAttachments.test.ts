import { REQUEST_TIMEOUT_MS } from '../../../src/clients/api';
import type { UploadRequest, UploadResponse } from '../../../src/clients/imageClients';
import { isTransientError } from '../../../src/entities/apiError';
import { uploadAttachments } from '../../../src/usecases/images/uploadAttachments';
import { buildImage, buildLocalImage } from '../../support/factories/images';
import { startSession } from '../../support/startSession';

const DAY_MS = 24 * 60 * 60 * 1000;

async function startUploadSession() {
  const { session } = await startSession();
  jest.useFakeTimers();
  return { session, upload: jest.spyOn(session.clients.images.uploader, 'upload') };
}

/** Returns an uploader that reports a tenth of the progress every `stepMs`. */
function createSlowUpload(stepMs: number) {
  return ({ signal, onProgress }: UploadRequest) =>
    new Promise<UploadResponse>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      for (let step = 1; step <= 10; step++) setTimeout(() => onProgress(step / 10), step * stepMs);
      setTimeout(() => resolve({ status: 201, body: {} }), 11 * stepMs);
    });
}

afterEach(() => jest.useRealTimers());

test('only local images are uploaded, and the ids keep their order', async () => {
  const { session, upload } = await startUploadSession();
  const [localImage, storedImage] = [buildLocalImage(), buildImage()];

  expect(await uploadAttachments(session, [storedImage, localImage])).toEqual([storedImage.id, localImage.id]);
  expect(upload.mock.calls.map(([{ imageId }]) => imageId)).toEqual([localImage.id]);
});

test('a running or complete upload is not repeated', async () => {
  const { session, upload } = await startUploadSession();
  const images = [buildLocalImage()];

  await Promise.all([uploadAttachments(session, images), uploadAttachments(session, images)]);
  await uploadAttachments(session, images);

  expect(upload).toHaveBeenCalledTimes(1);
});

test('an upload that the server may have expired is repeated', async () => {
  const { session, upload } = await startUploadSession();
  const images = [buildLocalImage()];
  await uploadAttachments(session, images);

  jest.setSystemTime(Date.now() + DAY_MS);
  await uploadAttachments(session, images);

  expect(upload).toHaveBeenCalledTimes(2);
});

test('a lost connection fails transiently, and the next call uploads again', async () => {
  const { session, upload } = await startUploadSession();
  const image = buildLocalImage();
  upload.mockRejectedValueOnce(new Error('Network request failed'));

  expect(await uploadAttachments(session, [image]).catch(isTransientError)).toBe(true);
  expect(await uploadAttachments(session, [image])).toEqual([image.id]);
});

test('a refusal carries the server’s code', async () => {
  const { session, upload } = await startUploadSession();
  upload.mockResolvedValue({ status: 422, body: { code: 'damaged_image' } });

  await expect(uploadAttachments(session, [buildLocalImage()])).rejects.toMatchObject({ code: 'damaged_image' });
});

test('a slow upload that keeps progressing outlasts the timeout', async () => {
  const { session, upload } = await startUploadSession();
  upload.mockImplementation(createSlowUpload(REQUEST_TIMEOUT_MS - 1));

  const result = uploadAttachments(session, [buildLocalImage()]);
  await jest.runAllTimersAsync();

  expect(await result).toHaveLength(1);
});

test('a stalled upload times out', async () => {
  const { session, upload } = await startUploadSession();
  upload.mockImplementation(createSlowUpload(REQUEST_TIMEOUT_MS + 1));

  const result = uploadAttachments(session, [buildLocalImage()]).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test('uploads run one at a time', async () => {
  const { session, upload } = await startUploadSession();
  upload.mockImplementation(createSlowUpload(100));

  const results = [uploadAttachments(session, [buildLocalImage()]), uploadAttachments(session, [buildLocalImage()])];
  await jest.advanceTimersByTimeAsync(1000);
  expect(upload).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect(await Promise.all(results)).toHaveLength(2);
});
