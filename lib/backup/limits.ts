const MEGABYTE = 1_000_000;

// Together, these two keep an archive within the 32-bit offsets and 16-bit count of a plain zip.
export const MAX_UNPACKED_BYTES = 4_000 * MEGABYTE;
const MAX_ENTRY_COUNT = 60_000;

/** For what a restore holds in memory: all the JSON entries together, or any one file. */
export const MAX_IN_MEMORY_BYTES = 200 * MEGABYTE;

export const LIMITS_TEXT = '4 GB unpacked, in 60,000 files, with 200 MB of records';

/** Returns a function that adds an entry to a running total and reports whether all still fit. */
export function createLimitCheck(): (entryName: string, unpackedSize: number) => boolean {
  let entryCount = 0;
  let totalSize = 0;
  let jsonSize = 0;
  return (entryName, unpackedSize) => {
    entryCount += 1;
    totalSize += unpackedSize;
    if (entryName.endsWith('.json')) jsonSize += unpackedSize;
    return (
      entryCount <= MAX_ENTRY_COUNT &&
      totalSize <= MAX_UNPACKED_BYTES &&
      Math.max(jsonSize, unpackedSize) <= MAX_IN_MEMORY_BYTES
    );
  };
}
