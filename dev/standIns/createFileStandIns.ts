import type { Download, FileClients, PickedFile } from '../../src/clients/fileClients';
import { ApiError, createResponseError } from '../../src/entities/apiError';

function pickCsvFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv,.txt' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, formPart: file, release: async () => {} } : null);
    };
    input.click();
  });
}

async function saveDownload({ url, token, fileName, signal }: Download): Promise<'saved'> {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` }, signal }).catch(() => {
    throw new ApiError({ code: 'no_connection', status: null });
  });
  if (!response.ok) throw createResponseError(response.status, null);

  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
  return 'saved';
}

/** The browser's file chooser and downloads stand in for the phone's document picker. */
export function createFileStandIns(): FileClients {
  return { pickCsvFile, saveDownload };
}
