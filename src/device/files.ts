import * as nativeFiles from '@dr.pogodin/react-native-fs';
import { File, FileMode } from 'expo-file-system';
import type { FileDownloadRequest, FileService } from '../shared/services/files';

const ROOT_DIRECTORY = `${nativeFiles.DocumentDirectoryPath}/offline`;
const SOCKET_TIMEOUT_MS = 15_000;
/** Ends a download whose promise iOS never settles. It allows 4 MiB at 56 kbit/s. */
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

export const deviceFiles: FileService = {
  openFile(path) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    return {
      sizeBytes: handle.size ?? 0,
      readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  async writeBytes(path, offset, bytes) {
    await createParentDirectory(path);
    const file = getFile(path);
    if (!file.exists) {
      file.create();
    }
    const handle = file.open(FileMode.ReadWrite);
    try {
      handle.offset = offset;
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  async downloadFile(request) {
    await createParentDirectory(request.path);
    if (request.signal.aborted) {
      throw new Error('The download was aborted before it started');
    }
    return runDownload(request);
  },

  computeSha256: path => nativeFiles.hash(getAbsolutePath(path), 'sha256'),

  async listFiles(directory) {
    const absolutePath = getAbsolutePath(directory);
    if (!(await nativeFiles.exists(absolutePath))) {
      return [];
    }
    const entries = await nativeFiles.readDir(absolutePath);
    return entries.map(({ name, size }) => ({ path: `${directory}/${name}`, sizeBytes: size }));
  },

  deleteFile: path => nativeFiles.unlink(getAbsolutePath(path)),

  getFreeBytes: async () => (await nativeFiles.getFSInfo()).freeSpace,
};

function getAbsolutePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

/** Bytes go through expo-file-system, because react-native-fs passes them as base64. */
function getFile(path: string): File {
  return new File(`file://${getAbsolutePath(path)}`);
}

function createParentDirectory(path: string): Promise<void> {
  const directory = path.slice(0, path.lastIndexOf('/'));
  return nativeFiles.mkdir(getAbsolutePath(directory), { NSURLIsExcludedFromBackupKey: true });
}

function runDownload({ url, headers, path, signal }: FileDownloadRequest): Promise<number> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = nativeFiles.downloadFile({
      fromUrl: url,
      toFile: getAbsolutePath(path),
      headers,
      cacheable: false,
      connectionTimeout: SOCKET_TIMEOUT_MS,
      readTimeout: SOCKET_TIMEOUT_MS,
      // iOS calls this in place of rejecting when it could resume the download.
      resumable: stopDownload,
    });
    const timer = setTimeout(stopDownload, DOWNLOAD_TIMEOUT_MS);
    signal.addEventListener('abort', stopDownload);
    promise.finally(removeListeners).then(({ statusCode }) => resolve(statusCode), reject);

    function removeListeners(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopDownload);
    }

    function stopDownload(): void {
      removeListeners();
      nativeFiles.stopDownload(jobId);
      reject(new Error(`The download with jobId=${jobId} was interrupted`));
    }
  });
}
