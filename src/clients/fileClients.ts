export type PickedFile = {
  name: string;
  /** The value that uploads the file when it is appended to a `FormData`. */
  formPart: Blob | { uri: string; name: string; type: string };
  /** Deletes the app's copy of the file. */
  release(): Promise<void>;
};

export type Download = { url: string; token: string; fileName: string; mimeType: string; signal: AbortSignal };

export type FileClients = {
  /** Opens the system's file picker. Resolves with null when the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
  /** Downloads a file and lets the user choose where to save it. A failed or aborted download rejects with an `ApiError`. */
  saveDownload(download: Download): Promise<'saved' | 'cancelled'>;
};
