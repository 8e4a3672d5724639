import { Paths } from 'expo-file-system';
import { STORAGE_FULL_TEXT } from '@/lib/errors';

/** Left free so that SQLite can still commit a delete. */
const RESERVED_BYTES = 10 * 1024 * 1024;

/** A full disk has no error code of its own, so the free space is checked before each write. */
export function assertDiskSpace(byteLength: number): void {
  // Despite its type, iOS gives null when it cannot read the figure. That must not block every write.
  const availableBytes = Paths.availableDiskSpace ?? Infinity;
  if (availableBytes < byteLength + RESERVED_BYTES) {
    throw new Error(`Cannot write ${byteLength} bytes: ${STORAGE_FULL_TEXT}`);
  }
}
