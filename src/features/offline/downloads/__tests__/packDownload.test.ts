import { CHUNK_OFFSETS } from '../../../../../dev/testing/FakeRegionApi';
import { createErrorReply } from '../../../../../dev/testing/InMemoryServer';
import {
  downloadRegion,
  getRegion,
  getRegionStatus,
  RegionTestPhone,
  SESSION_TOKEN,
  waitForPacks,
} from '../../../../../dev/testing/RegionTestPhone';
import { SYNC_RETRY_DELAY_MS } from '../../../../shared/api/syncLoop';
import { listInstalledPacks } from '../../installedPacks';
import { removeRegion } from '../../regionActions';
import { RESERVED_STORAGE_BYTES } from '../downloadError';
import { BUILD_POLL_INTERVAL_MS } from '../packBuild';
import { MAX_CHUNK_ATTEMPT_COUNT } from '../packChunks';
import { queueDownload } from '../touchingRegions';

let phone: RegionTestPhone;

beforeEach(async () => {
  phone = new RegionTestPhone();
  await phone.launch();
});

afterEach(() => expect(phone.services.crashReporter.errors).toEqual([]));

function listInstalledContents() {
  return listInstalledPacks().map(({ path }) => phone.services.files.contents.get(path));
}

function getFailure() {
  return getRegion('Bristol').download?.failure;
}

function damageFiles(): void {
  phone.services.files.contents.forEach(content => content.fill(0, 0, 10));
}

function publishBuildEvent(status: string, progress: number): void {
  const regionId = getRegion('Bristol').id;
  phone.services.server.publishEvent({ type: 'regionPackProgress', regionId, status, progress });
}

test("a finished download installs the server's bytes", async () => {
  await downloadRegion('Bristol');

  expect(listInstalledContents()).toEqual([phone.api.content]);
});

test('a half-written pack is not in use', async () => {
  await downloadRegion('Bristol', 0.5);

  expect(getRegionStatus('Bristol')).toBe('downloading');
  expect(listInstalledPacks()).toEqual([]);
});

test('a range request carries the session token', async () => {
  await downloadRegion('Bristol', 0);

  expect(phone.services.server.requests.at(-1)?.headers).toMatchObject({
    Authorization: `Bearer ${SESSION_TOKEN}`,
    Range: 'bytes=0-99',
  });
});

describe('build', () => {
  beforeEach(async () => {
    phone.api.buildStatus = 'building';
    await downloadRegion('Bristol', 0);
  });

  test('live events give its progress', () => {
    publishBuildEvent('building', 0.4);

    expect(getRegion('Bristol').download?.buildFraction).toBe(0.4);
  });

  test('the last live event starts the download at once', async () => {
    phone.api.buildStatus = 'ready';

    publishBuildEvent('ready', 1);
    await waitForPacks(0);

    expect(getRegionStatus('Bristol')).toBe('downloading');
  });

  test('without live events, polling starts the download', async () => {
    phone.api.buildStatus = 'ready';

    await jest.advanceTimersByTimeAsync(BUILD_POLL_INTERVAL_MS);

    expect(getRegionStatus('Bristol')).toBe('downloading');
  });

  test('its failure fails the download', async () => {
    phone.api.buildStatus = 'failed';

    await jest.advanceTimersByTimeAsync(BUILD_POLL_INTERVAL_MS);

    expect(getFailure()).toBe('buildFailed');
  });
});

describe('at 50%', () => {
  beforeEach(() => downloadRegion('Bristol', 0.5));

  test('a cut connection stops the download', async () => {
    phone.services.network.setOnline(false);
    await waitForPacks(1);

    expect(getFailure()).toBe('noConnection');
  });

  test('reconnecting resumes from the offset', async () => {
    phone.services.network.setOnline(false);
    await waitForPacks(1);

    phone.services.network.setOnline(true);
    await waitForPacks(0.5);

    expect(phone.api.requestedOffsets).toEqual(CHUNK_OFFSETS);
    expect(listInstalledContents()).toEqual([phone.api.content]);
  });

  test('a killed app resumes from the offset', async () => {
    phone.api.requestedOffsets.length = 0;

    await phone.launch();
    await waitForPacks(0.5);

    expect(phone.api.requestedOffsets).toEqual([200, 300]);
    expect(listInstalledContents()).toEqual([phone.api.content]);
  });

  test('a partial file that has vanished is downloaded from the start', async () => {
    phone.services.files.contents.clear();

    await phone.launch();
    await waitForPacks(1);

    expect(listInstalledContents()).toEqual([phone.api.content]);
  });

  test("a change of the server's file is detected", async () => {
    phone.api.importMap('v2');
    await waitForPacks(1);

    expect(getFailure()).toBe('packChanged');
    expect(listInstalledPacks()).toEqual([]);
  });

  test('a changed file replaces the partial one', async () => {
    phone.api.importMap('v2');

    await jest.advanceTimersByTimeAsync(SYNC_RETRY_DELAY_MS);
    await waitForPacks(1);

    expect([...phone.services.files.contents.values()]).toEqual([phone.api.content]);
  });

  test('a corrupt chunk is fetched again', async () => {
    phone.api.corruptChunkCount = 1;

    await waitForPacks(1);

    expect(listInstalledContents()).toEqual([phone.api.content]);
  });

  test('a chunk that stays corrupt fails the download', async () => {
    phone.api.corruptChunkCount = MAX_CHUNK_ATTEMPT_COUNT;

    await waitForPacks(2);

    expect(getFailure()).toBe('corrupt');
    expect(listInstalledPacks()).toEqual([]);
  });

  test('damage to the stored part fails the final verification', async () => {
    damageFiles();

    await waitForPacks(1);

    expect(getFailure()).toBe('corrupt');
    expect(listInstalledPacks()).toEqual([]);
  });

  test('a full disk fails the download', async () => {
    phone.services.files.capacityBytes = 0;

    await waitForPacks(1);

    expect(getFailure()).toBe('storageFull');
    expect(listInstalledPacks()).toEqual([]);
  });

  test('Resume continues from the offset once there is space', async () => {
    phone.services.files.capacityBytes = 0;
    await waitForPacks(1);
    phone.services.files.capacityBytes = Infinity;

    queueDownload(getRegion('Bristol'));
    await waitForPacks(0.5);

    expect(listInstalledContents()).toEqual([phone.api.content]);
  });
});

describe('refusal before the first chunk', () => {
  afterEach(() => expect(phone.api.requestedOffsets).toEqual([]));

  test('too little free space', async () => {
    phone.services.files.capacityBytes = RESERVED_STORAGE_BYTES + 1;

    await downloadRegion('Bristol');

    expect(getFailure()).toBe('storageFull');
  });

  test("the server's limit", async () => {
    phone.services.server.setReply('PUT /regions/*', createErrorReply(409, 'total_too_large'));

    await downloadRegion('Bristol');

    expect(getFailure()).toBe('overLimit');
  });

  test('a newer pack format', async () => {
    phone.api.formatVersion += 1;

    await downloadRegion('Bristol');

    expect(getFailure()).toBe('unsupportedFormat');
  });
});

describe.each([
  ['missing', () => phone.services.files.contents.clear()],
  ['damaged', damageFiles],
])('an installed file that is %s at the start', (_condition, causeFault) => {
  beforeEach(async () => {
    await downloadRegion('Bristol');
    causeFault();
    await phone.launch();
  });

  test('is taken out of use', () => {
    expect(listInstalledPacks()).toEqual([]);
  });

  test('is downloaded again', async () => {
    await waitForPacks(1);

    expect(listInstalledContents()).toEqual([phone.api.content]);
  });
});

test('deleting a region stops its download and removes the partial file', async () => {
  await downloadRegion('Bristol', 0.25);

  removeRegion(getRegion('Bristol').id);
  await waitForPacks(1);

  expect(phone.api.requestedOffsets).toEqual([0, 100]);
  expect(phone.services.files.contents.size).toBe(0);
});
