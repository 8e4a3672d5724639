import { attempt } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { CATALOG_VERSION } from '@/lib/catalog/installCatalog';
import type { PickedDocument } from '@/lib/files/documentPicker';
import { FORMAT_VERSION, MANIFEST_ENTRY_NAME } from './format';
import type { Manifest } from './format';
import { createLimitCheck } from './limits';
import { RefusedBackupError } from './refusal';
import type { RefusalReason } from './refusal';
import { listZipEntries, readFirstEntryName, readZipEntry } from './zipReader';
import type { ZipEntry } from './zipReader';

const MAX_PLAIN_ZIP_BYTES = 2 ** 32 - 1;

/** The only field that every later format must keep. */
const versionSchema = z.object({ formatVersion: z.int().positive() });

const manifestSchema = versionSchema.extend({
  catalogVersion: z.int(),
  createdAt: z.iso.datetime(),
  projectCount: z.int().nonnegative(),
});

export interface Archive {
  manifest: Manifest;
  hasEntry(entryName: string): boolean;
  readEntry(entryName: string): Promise<Uint8Array>;
  readJson<Value>(entryName: string, schema: z.ZodType<Value>): Promise<Value>;
}

const isManifest = ({ name }: ZipEntry): boolean => name.split('/').at(-1) === MANIFEST_ENTRY_NAME;

async function diagnoseMissingManifest(
  zip: PickedDocument,
  hasDirectory: boolean,
): Promise<RefusalReason> {
  const firstEntryName = await readFirstEntryName(zip);
  if (hasDirectory) return firstEntryName === MANIFEST_ENTRY_NAME ? 'damaged' : 'otherZip';
  if (firstEntryName === null) return 'notZip';
  return MANIFEST_ENTRY_NAME.startsWith(firstEntryName) ? 'truncated' : 'otherZip';
}

/** Refuses any file that is not a backup that this version can read, before unpacking its rows. */
export async function openArchive(zip: PickedDocument): Promise<Archive> {
  if (zip.byteLength > MAX_PLAIN_ZIP_BYTES) throw new RefusedBackupError('tooLarge');
  const entries = await listZipEntries(zip);
  const manifestEntry = entries?.find(isManifest);
  if (!entries || !manifestEntry) {
    throw new RefusedBackupError(await diagnoseMissingManifest(zip, entries !== null));
  }
  const isWithinLimits = createLimitCheck();
  if (!entries.every(({ name, unpackedSize }) => isWithinLimits(name, unpackedSize))) {
    throw new RefusedBackupError('tooLarge');
  }

  // A backup that a computer unpacked and zipped again has its entries inside one directory.
  const namePrefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  async function readEntry(entryName: string): Promise<Uint8Array> {
    const entry = entriesByName.get(namePrefix + entryName);
    if (!entry) throw new RefusedBackupError('damaged', `No entry is named "${entryName}"`);
    return readZipEntry(zip, entry);
  }

  async function readJson<Value>(entryName: string, schema: z.ZodType<Value>): Promise<Value> {
    const bytes = await readEntry(entryName);
    const [syntaxError, value] = attempt((): unknown => JSON.parse(strFromU8(bytes)));
    const result = schema.safeParse(value);
    if (!result.success) throw new RefusedBackupError('invalidRows', syntaxError ?? result.error);
    return result.data;
  }

  const { formatVersion } = await readJson(MANIFEST_ENTRY_NAME, versionSchema);
  if (formatVersion > FORMAT_VERSION) throw new RefusedBackupError('newerVersion');
  const manifest = await readJson(MANIFEST_ENTRY_NAME, manifestSchema);
  if (manifest.catalogVersion > CATALOG_VERSION) throw new RefusedBackupError('newerVersion');

  return {
    manifest,
    readEntry,
    readJson,
    hasEntry: (entryName) => entriesByName.has(namePrefix + entryName),
  };
}
