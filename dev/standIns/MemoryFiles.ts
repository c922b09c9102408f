import type { AxiosInstance } from 'axios';
import type {
  FileDownloadRequest,
  FileEntry,
  FileService,
  RandomAccessFile,
} from '../../src/shared/services/files';

/** Files in memory, on a disk whose capacity can be lowered. */
export class MemoryFiles implements FileService {
  readonly contents = new Map<string, Uint8Array>();
  capacityBytes = 32e9;

  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly hashBytes: (bytes: Uint8Array) => Promise<string>,
  ) {}

  openFile(path: string): RandomAccessFile {
    const content = this.getContent(path);
    return {
      sizeBytes: content.length,
      readBytes: (offset, length) => new Uint8Array(content.subarray(offset, offset + length)),
      close: () => undefined,
    };
  }

  writeBytes(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    const oldContent = this.contents.get(path) ?? new Uint8Array();
    const content = new Uint8Array(Math.max(oldContent.length, offset + bytes.length));
    content.set(oldContent);
    content.set(bytes, offset);
    return this.replaceContent(path, content);
  }

  async downloadFile({ url, headers, path, signal }: FileDownloadRequest): Promise<number> {
    const { status, data } = await this.httpClient.get<ArrayBuffer>(url, {
      headers,
      signal,
      responseType: 'arraybuffer',
      validateStatus: () => true,
    });
    if (status >= 200 && status < 300) {
      await this.replaceContent(path, new Uint8Array(data));
    }
    return status;
  }

  async computeSha256(path: string): Promise<string> {
    return await this.hashBytes(this.getContent(path));
  }

  listFiles(directory: string): Promise<FileEntry[]> {
    return Promise.resolve(
      [...this.contents]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, content]) => ({ path, sizeBytes: content.length })),
    );
  }

  deleteFile(path: string): Promise<void> {
    this.contents.delete(path);
    return Promise.resolve();
  }

  getFreeBytes(): Promise<number> {
    const usedBytes = [...this.contents.values()].reduce((sum, { length }) => sum + length, 0);
    return Promise.resolve(Math.max(this.capacityBytes - usedBytes, 0));
  }

  private getContent(path: string): Uint8Array {
    const content = this.contents.get(path);
    if (!content) {
      throw new Error(`ENOENT: no file at path=${path}`);
    }
    return content;
  }

  private async replaceContent(path: string, content: Uint8Array): Promise<void> {
    const addedBytes = content.length - (this.contents.get(path)?.length ?? 0);
    if (addedBytes > (await this.getFreeBytes())) {
      throw new Error(`ENOSPC: no space for addedBytes=${addedBytes} at path=${path}`);
    }
    this.contents.set(path, content);
  }
}
