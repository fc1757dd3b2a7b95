import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import { REQUEST_TIMEOUT_MS } from '../clients/api';
import type { Download, FileClients, PickedFile } from '../clients/fileClients';
import { ApiError, createResponseError } from '../entities/apiError';
import { logError } from '../entities/logError';

/** Some Android providers report a CSV file as an Excel file. */
const CSV_TYPES = [types.csv, types.plainText, types.xls].flat();
const CSV_COPY_NAME = 'roster.csv';

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

async function pickCsvFile(): Promise<PickedFile | null> {
  const [document] = (await pick({ type: CSV_TYPES }).catch(ignoreCancellation)) ?? [];
  if (!document) return null;

  // The file is uploaded twice, for the preview and for the import. iOS may remove its own copy in between.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: CSV_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed with copyError=${copy.copyError}`);
  return {
    name: document.name ?? CSV_COPY_NAME,
    formPart: { uri: copy.localUri, name: CSV_COPY_NAME, type: 'text/csv' },
    release: () => BlobUtil.fs.unlink(decodeURI(copy.localUri).replace('file://', '')),
  };
}

async function downloadToPath({ url, token, signal }: Download, path: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  const task = BlobUtil.config({ path, overwrite: true, timeout: REQUEST_TIMEOUT_MS }).fetch('GET', url, headers);
  signal.addEventListener('abort', () => task.cancel());
  const response = await task.catch(() => {
    throw new ApiError({ code: 'no_connection', status: null });
  });
  const { status } = response.info();
  if (status !== 200) throw createResponseError(status, null);
}

async function saveDownload(download: Download): Promise<'saved' | 'cancelled'> {
  const { fileName, mimeType } = download;
  const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
  try {
    await downloadToPath(download, path);
    const options = { sourceUris: [encodeURI(`file://${path}`)], fileName, mimeType, copy: true };
    const [document] = (await saveDocuments(options).catch(ignoreCancellation)) ?? [];
    if (document?.error) throw new Error(`saveDocuments failed with error=${document.error}`);
    return document ? 'saved' : 'cancelled';
  } finally {
    await BlobUtil.fs.unlink(path).catch(logError);
  }
}

export function createFileClients(): FileClients {
  return { pickCsvFile, saveDownload };
}
