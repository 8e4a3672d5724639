import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import { assert, asyncProperty, integer, nat } from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { buildEveryTableJob } from '@/dev/samples/everyTable';
import { MANIFEST_ENTRY_NAME } from '@/lib/backup/format';
import { createLimitCheck, MAX_IN_MEMORY_BYTES, MAX_UNPACKED_BYTES } from '@/lib/backup/limits';
import { createTestJob } from '../support/memoryRepository';
import {
  createBackup,
  dumpDevice,
  editEntry,
  loadWithoutIds,
  openDevice,
  openFilledDevice,
  restoreBytes,
} from './fixtures';

const PROJECT_ENTRY_NAME = 'projects/1.json';

const job = buildEveryTableJob(randomUUID);
const lastPhotoName = job.photos.at(-1).thumbnailUri;
const storedJob = createTestJob();
const storedRoomId = storedJob.getRoomId('Hall');
let backupBytes, device, initialDump;

beforeAll(async () => {
  backupBytes = await createBackup(await openFilledDevice(job));
  device = await openDevice([storedJob.data]);
  initialDump = await dumpDevice(device);
});

// No refused file may change anything.
afterEach(async () => {
  expect(await dumpDevice(device)).toEqual(initialDump);
});

const expectRefusal = (bytes, reason) =>
  expect(restoreBytes(device, bytes)).rejects.toMatchObject({ reason });

/** Rewrites the unpacked size in the project's central directory header. */
function declareProjectSize(unpackedSize) {
  const bytes = Buffer.from(backupBytes);
  const headerOffset = bytes.lastIndexOf(PROJECT_ENTRY_NAME) - 46;
  bytes.writeUInt32LE(unpackedSize, headerOffset + 24);
  return bytes;
}

test('a backup cut off at any byte is refused as truncated', () =>
  assert(
    asyncProperty(nat(backupBytes.length - 1), (length) =>
      expectRefusal(backupBytes.slice(0, length), 'truncated'),
    ),
  ));

test('a file that is not a zip is refused', () => expectRefusal(strToU8('%PDF-1.7'), 'notZip'));

test.each([
  ['a workbook', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['an empty zip', zipSync({})],
])('%s is refused as another zip', (_description, bytes) => expectRefusal(bytes, 'otherZip'));

test.each(['formatVersion', 'catalogVersion'])('a higher %s is refused as newer', (field) => {
  const bytes = editEntry(backupBytes, MANIFEST_ENTRY_NAME, (manifest) => (manifest[field] += 1));
  return expectRefusal(bytes, 'newerVersion');
});

describe('limits', () => {
  test('an entry declared past the limit is refused as too large', () =>
    expectRefusal(declareProjectSize(MAX_IN_MEMORY_BYTES + 1), 'tooLarge'));

  test('an entry that unpacks past its declared size is refused as damaged', () =>
    expectRefusal(declareProjectSize(100), 'damaged'));

  test('the total unpacked size may reach the limit but not pass it', () => {
    const isWithinLimits = createLimitCheck();
    const sizes = Array(1_000).fill(MAX_UNPACKED_BYTES / 1_000);
    expect(sizes.every((size) => isWithinLimits('files/a.jpg', size))).toBe(true);
    expect(isWithinLimits('files/a.jpg', 1)).toBe(false);
  });

  test('a backup that restore would refuse is not made', async () => {
    const { repository } = await openFilledDevice(job);
    const files = { read: async () => new Uint8Array(MAX_IN_MEMORY_BYTES + 1) };
    await expect(createBackup({ repository, files })).rejects.toThrow('one project at a time');
  });
});

describe('damage', () => {
  test('one changed bit in the last photo is refused', () => {
    const bytes = Buffer.from(backupBytes);
    bytes[bytes.indexOf(`Bytes of ${lastPhotoName}`)] ^= 1;
    return expectRefusal(bytes, 'damaged');
  });

  test.each([`files/${lastPhotoName}`, PROJECT_ENTRY_NAME])(
    'a removed entry is refused (%#)',
    (name) => expectRefusal(zipSync(omit(unzipSync(backupBytes), [name])), 'damaged'),
  );

  test('a changed byte anywhere is either refused or has no effect', async () => {
    const expectedData = await loadWithoutIds(await openFilledDevice(job));
    const property = asyncProperty(
      nat(backupBytes.length - 1),
      integer({ min: 1, max: 255 }),
      async (offset, mask) => {
        const bytes = backupBytes.slice();
        bytes[offset] ^= mask;
        const target = await openDevice();
        await restoreBytes(target, bytes).then(
          async () => expect(await loadWithoutIds(target)).toEqual(expectedData),
          (error) => expect(error).toHaveProperty('reason'),
        );
      },
    );
    await assert(property, { numRuns: 40 });
  });
});

describe('invalid rows', () => {
  const editFirstRow = (entryName, table, patch) =>
    editEntry(backupBytes, entryName, ({ rows }) => Object.assign(rows[table][0], patch));

  test.each([
    ['a value of the wrong type', 'cableRuns', { bought: 'yes' }],
    ['a missing column', 'cableRuns', { note: undefined }],
    ['a broken record rule', 'cableRuns', { quantity: 0 }],
    ['a photo path', 'photos', { localUri: '../a.jpg' }],
    ['a row of a stored project', 'notes', { projectId: storedJob.data.project.id }],
    ['a link to a room of a stored project', 'cableRuns', { toRoomId: storedRoomId }],
    ['an unknown cable', 'cableRuns', { cableSpecId: 'unknown' }],
    ['an end shared by two cables', 'cableRuns', { endAId: job.cableRuns[1].endAId }],
    ['a repeated id', 'notes', { id: job.notes[1].id }],
    ['a settings row with its own id', 'rackSettings', { id: 'other' }],
  ])('a project with %s is refused', (_description, table, patch) =>
    expectRefusal(editFirstRow(PROJECT_ENTRY_NAME, table, patch), 'invalidRows'),
  );

  test.each([
    ['a family inside itself', 'connectorFamilies', { parentId: 'own-subfamily' }],
    ['an entry marked built-in', 'connectors', { builtIn: true }],
    [
      'a lead with an unknown connector',
      'savedLeads',
      { endA: { ...job.cableEnds[0], connectorId: 'unknown' } },
    ],
  ])('a library with %s is refused', (_description, table, patch) =>
    expectRefusal(editFirstRow('library.json', table, patch), 'invalidRows'),
  );
});
