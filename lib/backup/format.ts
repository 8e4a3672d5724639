import migrations from '@/lib/db/migrations/bundle.json';
import type { ProjectData } from '@/lib/db/tables';
import type { Library } from './library';

/** A backup holds database rows, so each migration starts a new format. */
export const FORMAT_VERSION = migrations.length;

/** Always the first entry, so that a truncated backup can still be recognized. */
export const MANIFEST_ENTRY_NAME = 'crimpsheet-backup.json';
export const LIBRARY_ENTRY_NAME = 'library.json';

export const getProjectEntryName = (index: number): string => `projects/${index + 1}.json`;
export const getFileEntryName = (fileName: string): string => `files/${fileName}`;

export interface Manifest {
  formatVersion: number;
  catalogVersion: number;
  createdAt: string;
  projectCount: number;
}

/** The JSON entry of the library or of one project. */
export interface RowsEntry<Rows> {
  formatVersion: number;
  /** Files that rows name, but that the phone no longer had when the backup was made. */
  missingFileNames: string[];
  rows: Rows;
}

/** A backup whose rows have been read and validated. Its files stay in the zip until asked for. */
export interface Backup {
  fileName: string;
  createdAt: string;
  library: Library;
  projects: readonly ProjectData[];
  /** Returns null for one of the `missingFileNames`. Rejects if the bytes are damaged. */
  readFile(fileName: string): Promise<Uint8Array | null>;
}
