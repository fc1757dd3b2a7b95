import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Image } from '../../src/entities/images/attachments';
import type { Phone } from './Phone';
import { apiUrl } from './settings';
import type { TestUser } from './users';

type ImageFormat = 'JPEG' | 'PNG' | 'HEIF' | 'GIF';

type TestFile = { name: string; mimeType: string; buffer: Buffer };

const ENCODE_GRADIENT = `
import sys
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

register_heif_opener()
image_format, width, height = sys.argv[1:]
gradient = ImageOps.colorize(Image.linear_gradient("L"), "#9FE8DD", "#8FB8F5")
gradient.resize((int(width), int(height))).save(sys.stdout.buffer, image_format)
`;

/** Encodes a picture with the server's Pillow. Its name and type always claim JPEG, as the iOS picker's do. */
export function createImageFile(format: ImageFormat, { width = 640, height = 480 } = {}): TestFile {
  const python = path.resolve(__dirname, '../../server/.venv/bin/python');
  const buffer = execFileSync(python, ['-c', ENCODE_GRADIENT, format, String(width), String(height)]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Taps the button `buttonName`, which opens the image source sheet, and chooses `files` from the library. */
export async function attachImages({ page }: Phone, buttonName: string, files: TestFile[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
}

export async function uploadImage(user: TestUser, file = createImageFile('JPEG')): Promise<Image> {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(file.buffer)]), file.name);
  const headers = { Authorization: `Bearer ${user.session.token}` };
  const response = await fetch(`${apiUrl}/images`, { method: 'POST', headers, body });
  if (!response.ok) throw new Error(`POST /images returned status ${response.status}: ${await response.text()}`);
  return response.json();
}
