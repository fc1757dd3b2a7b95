import type { ImageFile } from '../../../src/clients/imageClients';
import { pickImages } from '../../../src/usecases/images/pickImages';
import { createTestPhone } from '../../support/testPhone';

function buildFile(extension: string, width = 1600): ImageFile {
  return { uri: `file:///picked.${extension}`, width, height: 1200 };
}

async function createClients(...files: ImageFile[]) {
  const { clients } = await createTestPhone();
  jest.spyOn(clients.images.picker, 'pickFromLibrary').mockResolvedValue(files);
  const scaleDown = jest.spyOn(clients.images.converter, 'scaleDown');
  const encode = jest.spyOn(clients.images.converter, 'encode');
  return { clients, scaleDown, encode };
}

test.each([
  ['heic', 'image/jpeg'],
  ['jpg', 'image/jpeg'],
  ['png', 'image/png'],
])('a %s file is encoded as %s at quality 0.85', async (extension, mime) => {
  const { clients, encode } = await createClients(buildFile(extension));

  const { images } = await pickImages(clients, 'library', 6);

  expect(images).toMatchObject([{ mime }]);
  expect(encode).toHaveBeenCalledWith(expect.any(String), { mime, maxEdge: 2048, quality: 0.85 });
});

test.each(['gif', 'webp'])('a %s file is unsupported', async (extension) => {
  const { clients } = await createClients(buildFile(extension));

  expect(await pickImages(clients, 'library', 6)).toEqual({ images: [], errorCode: 'unsupported_image' });
});

test('an image above 2048 px is scaled before it is encoded', async () => {
  const { clients, encode } = await createClients(buildFile('jpg', 2049));

  await pickImages(clients, 'library', 6);

  expect(encode).toHaveBeenCalledWith('file:///scaled', expect.anything());
});

test('an image within 2048 px is not scaled', async () => {
  const { clients, scaleDown } = await createClients(buildFile('jpg', 2048));

  await pickImages(clients, 'library', 6);

  expect(scaleDown).not.toHaveBeenCalled();
});

test('a HEIC file that the phone cannot convert is kept for the server', async () => {
  const { clients, encode } = await createClients(buildFile('heic'));
  encode.mockRejectedValue(new Error('Unable to decode'));

  const [image] = (await pickImages(clients, 'library', 6)).images;

  expect(image?.mime).toBe('image/heic');
  expect(await clients.images.files.getStoredUri(String(image?.id))).toBe('file:///picked.heic');
});

test('a JPEG that cannot be decoded is damaged', async () => {
  const { clients, encode } = await createClients(buildFile('jpg'));
  encode.mockRejectedValue(new Error('Unable to decode'));

  expect((await pickImages(clients, 'library', 6)).errorCode).toBe('damaged_image');
});

test.each([
  ['file:///picked.png', undefined],
  ['file:///encoded', 'image_too_large'],
])('the 10 MB limit applies after conversion: %s too large gives %s', async (largeUri, expectedCode) => {
  const { clients } = await createClients(buildFile('png'));
  clients.images.files.getByteCount = async (uri) => (uri === largeUri ? 10 * 1024 * 1024 + 1 : 1000);

  expect((await pickImages(clients, 'library', 6)).errorCode).toBe(expectedCode);
});

test('one unsupported file does not lose the others', async () => {
  const { clients } = await createClients(buildFile('jpg'), buildFile('gif'), buildFile('png'));

  expect((await pickImages(clients, 'library', 6)).images).toHaveLength(2);
});

test('files beyond maxCount are left out and reported', async () => {
  const { clients } = await createClients(buildFile('jpg'), buildFile('png'));

  expect(await pickImages(clients, 'library', 1)).toMatchObject({
    images: [{ mime: 'image/jpeg' }],
    errorCode: 'too_many_images',
  });
});

test('the camera needs its permission', async () => {
  const { clients } = await createTestPhone({ permissions: { camera: 'blocked' } });

  expect(await pickImages(clients, 'camera', 1)).toEqual({ images: [], errorCode: 'camera_blocked' });
});
