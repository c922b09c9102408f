/** Reads are synchronous, so that a route search can load a page in its inner loop. */
export interface RandomAccessFile {
  readonly sizeBytes: number;
  /** Returns a new buffer, which is shorter than `length` at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileEntry {
  path: string;
  sizeBytes: number;
}

export interface FileDownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
}

/**
 * Private storage that the system neither purges nor backs up. A path is "directory/name", relative
 * to that storage, because iOS moves it at each app update. Writing creates the directory.
 */
export interface FileService {
  /** Throws if the file is missing. */
  openFile(path: string): RandomAccessFile;
  /** Creates the file if it is missing. `offset` must not exceed its size. */
  writeBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Resolves with the HTTP status. Only a 2xx response replaces the file. */
  downloadFile(request: FileDownloadRequest): Promise<number>;
  /** Resolves with the digest in lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  listFiles(directory: string): Promise<FileEntry[]>;
  deleteFile(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
