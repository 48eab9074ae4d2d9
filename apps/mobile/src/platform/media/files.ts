/** The app's private files. Every path is absolute and has no URI scheme. */
export interface FileStorage {
  /** Survives restarts, and is excluded from phone backups. */
  readonly documentDirectory: string;
  /** Returns the path of `fileName` in a new, empty directory inside the cache. */
  createTemporaryPath(fileName: string): Promise<string>;
  deleteTemporaryFiles(): Promise<void>;

  getFileSize(path: string): Promise<number>;
  /** The range must be inside the file, and `length` must not be 0. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file when it is absent. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the destination's directory, and replaces a file that is already there. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a whole directory. Does nothing for an absent path. */
  deletePath(path: string): Promise<void>;
  /** Resolves to no names for an absent directory. */
  listFileNames(directory: string): Promise<string[]>;
  /** In bytes. */
  getFreeSpace(): Promise<number>;
  /** Returns the URI under which an image or video view loads the file. */
  getFileUri(path: string): string;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface TransferResponse {
  status: number;
  /** The body of an error response. */
  body: string;
}

/** Streams between a file and the network. Rejects on an abort, and when no response arrives. */
export interface FileTransfers {
  /** Sends the file as the body of a PUT. */
  uploadFile(request: TransferRequest): Promise<TransferResponse>;
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}
