// fflate's streaming Unzip ends a stored entry at the next zip signature, which JPEG bytes can
// contain, and checks no CRC. So entries are located through the zip's central directory instead.
// Field offsets are from PKWARE's APPNOTE, section 4.3.
import { attempt, noop } from 'es-toolkit';
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import type { PickedDocument } from '@/lib/files/documentPicker';
import { RefusedBackupError } from './refusal';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_FIELD_LENGTH = 0xffff;
const STORED_METHOD = 0;

/** Deflate expands at most 1,032 times, so a false size is noticed within about 16 MB. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

export interface ZipEntry {
  name: string;
  isStored: boolean;
  crc: number;
  packedSize: number;
  unpackedSize: number;
  headerOffset: number;
}

const toView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function assertIntact(condition: boolean, detail: string): asserts condition {
  if (!condition) throw new RefusedBackupError('damaged', detail);
}

async function readRange(zip: PickedDocument, offset: number, length: number): Promise<Uint8Array> {
  assertIntact(offset + length <= zip.byteLength, `Range at offset ${offset} is past the end`);
  return length === 0 ? new Uint8Array() : zip.readBytes(offset, length);
}

/** Returns as much of the first entry's name as the file has, or null if it is not a zip. */
export async function readFirstEntryName(zip: PickedDocument): Promise<string | null> {
  const headLength = Math.min(zip.byteLength, LOCAL_HEADER.size + MAX_FIELD_LENGTH);
  const head = await readRange(zip, 0, headLength);
  const view = toView(head);
  if (head.length >= 4 && view.getUint32(0, true) !== LOCAL_HEADER.signature) return null;
  if (head.length < LOCAL_HEADER.size) return '';
  const nameLength = view.getUint16(26, true);
  return strFromU8(head.subarray(LOCAL_HEADER.size, LOCAL_HEADER.size + nameLength), true);
}

async function readDirectoryBytes(zip: PickedDocument): Promise<Uint8Array | null> {
  const tailOffset = Math.max(0, zip.byteLength - END_RECORD.size - MAX_FIELD_LENGTH);
  const tail = toView(await readRange(zip, tailOffset, zip.byteLength - tailOffset));
  for (let offset = tail.byteLength - END_RECORD.size; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    const directorySize = tail.getUint32(offset + 12, true);
    const directoryOffset = tail.getUint32(offset + 16, true);
    // A real end record directly follows its directory. The same signature in a photo does not.
    if (directoryOffset + directorySize === tailOffset + offset) {
      return readRange(zip, directoryOffset, directorySize);
    }
  }
  return null;
}

/** Returns null if the file does not end with a central directory. */
export async function listZipEntries(zip: PickedDocument): Promise<ZipEntry[] | null> {
  const directory = await readDirectoryBytes(zip);
  if (!directory) return null;
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    const header = toView(directory.subarray(offset));
    assertIntact(
      header.byteLength >= DIRECTORY_HEADER.size &&
        header.getUint32(0, true) === DIRECTORY_HEADER.signature,
      `No directory header at offset ${offset}`,
    );
    const nameOffset = offset + DIRECTORY_HEADER.size;
    const nameEndOffset = nameOffset + header.getUint16(28, true);
    entries.push({
      name: strFromU8(directory.subarray(nameOffset, nameEndOffset), true),
      isStored: header.getUint16(10, true) === STORED_METHOD,
      crc: header.getInt32(16, true),
      packedSize: header.getUint32(20, true),
      unpackedSize: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    const extraLength = header.getUint16(30, true);
    const commentLength = header.getUint16(32, true);
    offset = nameEndOffset + extraLength + commentLength;
  }
  return entries;
}

function inflateEntry(packedBytes: Uint8Array, { name, unpackedSize }: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(unpackedSize);
  let writtenCount = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError as soon as the output exceeds the declared size.
    bytes.set(chunk, writtenCount);
    writtenCount += chunk.length;
  });
  const [error] = attempt(() => {
    for (let offset = 0; offset < packedBytes.length; offset += INFLATE_CHUNK_BYTES) {
      const endOffset = offset + INFLATE_CHUNK_BYTES;
      inflater.push(packedBytes.subarray(offset, endOffset), endOffset >= packedBytes.length);
    }
  });
  assertIntact(error === null, `Cannot inflate "${name}": ${String(error)}`);
  return bytes;
}

/** fflate offers CRC-32 only through its zip entry classes. */
function computeCrc(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = noop;
  entry.push(bytes, true);
  return entry.crc;
}

/** Returns an entry's unpacked bytes, verified against its CRC. */
export async function readZipEntry(zip: PickedDocument, entry: ZipEntry): Promise<Uint8Array> {
  const header = toView(await readRange(zip, entry.headerOffset, LOCAL_HEADER.size));
  const nameLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.size + nameLength + extraLength;
  const packedBytes = await readRange(zip, dataOffset, entry.packedSize);
  const bytes = entry.isStored ? packedBytes : inflateEntry(packedBytes, entry);
  assertIntact(computeCrc(bytes) === entry.crc, `CRC mismatch in "${entry.name}"`);
  return bytes;
}
