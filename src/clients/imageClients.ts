/** A temporary file. `width` and `height` are 0 when the phone cannot read them. */
export type ImageFile = { uri: string; width: number; height: number };

/** Both methods resolve with no file when the user cancels. */
export type ImagePicker = {
  pickFromLibrary(maxCount: number): Promise<ImageFile[]>;
  takePhoto(): Promise<ImageFile[]>;
};

export type ConversionOptions = {
  mime: 'image/jpeg' | 'image/png';
  /** In pixels. */
  maxEdge: number;
  /** From 0 to 1. */
  quality: number;
};

export type ImageConverter = {
  /** Scales an image that is longer than `maxEdge` and returns the new file's URI. It may keep metadata. */
  scaleDown(uri: string, options: ConversionOptions): Promise<string>;
  /** Writes the image upright and without metadata. It never enlarges it. */
  encode(uri: string, options: ConversionOptions): Promise<ImageFile>;
};

export type ImageFiles = {
  readHeader(uri: string, byteCount: number): Promise<number[]>;
  getByteCount(uri: string): Promise<number>;
  /** Moves the temporary file `uri` to storage that the operating system does not clear. */
  storeFile(imageId: string, uri: string): Promise<void>;
  /** Rejects when no file is stored under `imageId`. The URI can differ between launches. */
  getStoredUri(imageId: string): Promise<string>;
  listStoredIds(): Promise<string[]>;
  deleteStoredFile(imageId: string): Promise<void>;
};

export type UploadRequest = {
  url: string;
  token: string;
  imageId: string;
  uri: string;
  mime: string;
  signal: AbortSignal;
  /** Receives the sent share of the body, from 0 to 1. */
  onProgress(progress: number): void;
};

export type UploadResponse = { status: number; body: unknown };

export type ImageUploader = {
  /** Rejects when no response arrives or `signal` aborts. */
  upload(request: UploadRequest): Promise<UploadResponse>;
};

export type ImageClients = {
  picker: ImagePicker;
  converter: ImageConverter;
  files: ImageFiles;
  uploader: ImageUploader;
};
