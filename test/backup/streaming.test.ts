import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { buildEveryTableJob } from '@/dev/samples/everyTable';
import { writeBackup } from '@/lib/backup/writeBackup';
import { createZipWriter } from '@/lib/backup/zipWriter';
import {
  createBackup,
  createControl,
  createDocument,
  dumpDevice,
  openDevice,
  openFilledDevice,
  restoreBytes,
  restoreDocument,
} from './fixtures';

const FILE_SIZE = 10_000;

async function openDeviceWith500Photos() {
  const job = buildEveryTableJob(randomUUID);
  const photos = range(500).map((index) => ({
    ...job.photos[0],
    id: `photo-${index}`,
    localUri: `full-${index}.jpg`,
    thumbnailUri: `thumbnail-${index}.jpg`,
  }));
  const device = await openFilledDevice({ ...job, photos });
  for (const fileName of await device.files.listNames()) {
    await device.files.save(fileName, new Uint8Array(FILE_SIZE));
  }
  return { ...device, projectIds: [job.project.id] };
}

/** Counts the files that have been read but not yet written. */
function createBufferMeter() {
  const meter = {
    count: 0,
    peakCount: 0,
    recordRead(bytes) {
      if (bytes.length === FILE_SIZE) meter.count += 1;
      meter.peakCount = Math.max(meter.peakCount, meter.count);
      return bytes;
    },
    async recordWrite(bytes) {
      await new Promise(setImmediate);
      if (bytes.length === FILE_SIZE) meter.count -= 1;
    },
  };
  return meter;
}

/** Returns a control that cancels at the last step of its task. */
function createCancellingControl() {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress({ completed, total }) {
      if (completed === total - 1) controller.abort();
    },
  };
}

test('a backup of 500 photos holds one file at a time', async () => {
  const device = await openDeviceWith500Photos();
  const meter = createBufferMeter();
  const files = { read: (fileName) => device.files.read(fileName).then(meter.recordRead) };

  await writeBackup({ ...device, files }, meter.recordWrite, createControl());

  expect(meter).toMatchObject({ count: 0, peakCount: 1 });
});

test('a restore of 500 photos holds one file at a time', async () => {
  const document = createDocument(await createBackup(await openDeviceWith500Photos()));
  const target = await openDevice();
  const meter = createBufferMeter();
  target.files.save = (_fileName, bytes) => meter.recordWrite(bytes);

  await restoreDocument(target, {
    ...document,
    readBytes: (offset, length) => document.readBytes(offset, length).then(meter.recordRead),
  });

  expect(meter).toMatchObject({ count: 0, peakCount: 1 });
});

test('a backup reports each of its steps in order', async () => {
  const reports = [];
  const control = createControl({ onProgress: (progress) => reports.push(progress) });
  await createBackup(await openFilledDevice(), { control });
  expect(reports.map(({ completed }) => completed)).toEqual(range(reports[0].total));
});

test('a cancelled backup stops', async () => {
  const control = createControl({ signal: AbortSignal.abort() });
  await expect(createBackup(await openFilledDevice(), { control })).rejects.toThrow('cancelled');
});

test('a restore cancelled at its last step leaves no row and no file', async () => {
  const bytes = await createBackup(await openFilledDevice());
  const target = await openDevice();
  const initialDump = await dumpDevice(target);

  await expect(restoreBytes(target, bytes, createCancellingControl())).rejects.toThrow('cancelled');

  expect(await dumpDevice(target)).toEqual(initialDump);
});

test.each([0, 65_535, 65_536, 65_537, 1_000_000])(
  'a deflated entry of %d bytes unzips whole',
  async (length) => {
    const bytes = Uint8Array.from({ length }, (_value, index) => (index * index) % 251);
    const chunks = [];
    const zip = createZipWriter(async (chunk) => void chunks.push(chunk));
    await zip.addDeflated('entry', bytes);
    await zip.end();
    expect(Buffer.compare(unzipSync(Buffer.concat(chunks)).entry, bytes)).toBe(0);
  },
);
