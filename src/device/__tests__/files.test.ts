import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { deviceFiles } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: () => Promise.resolve(),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}));

const JOB_ID = 7;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(downloadFile).mockReturnValue({ jobId: JOB_ID, promise: new Promise(() => {}) });
});

/** Resolves with the status, or with the error. */
function startDownload(signal = new AbortController().signal): Promise<unknown> {
  const request = { url: 'https://api.clearway.test/file', headers: {}, path: 'user/a', signal };
  return deviceFiles.downloadFile(request).catch((error: unknown) => error);
}

test('a download resolves with its HTTP status', async () => {
  const promise = Promise.resolve({ jobId: JOB_ID, statusCode: 412, bytesWritten: 0 });
  jest.mocked(downloadFile).mockReturnValue({ jobId: JOB_ID, promise });

  expect(await startDownload()).toBe(412);
});

test('a download that iOS reports as resumable fails', async () => {
  const outcome = startDownload();
  await jest.advanceTimersByTimeAsync(0);

  jest.mocked(downloadFile).mock.lastCall?.[0].resumable?.({ jobId: JOB_ID });

  expect(await outcome).toBeInstanceOf(Error);
});

test('a download that never settles times out', async () => {
  const outcome = startDownload();

  await jest.runAllTimersAsync();

  expect(await outcome).toBeInstanceOf(Error);
});

test('aborting stops the native download', async () => {
  const abortController = new AbortController();
  void startDownload(abortController.signal);
  await jest.advanceTimersByTimeAsync(0);

  abortController.abort();

  expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
});
