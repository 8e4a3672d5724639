/** An error whose message is written for the user and is shown unchanged. */
export class UserFacingError extends Error {}

/** SQLite's own text for SQLITE_FULL. The file store uses it too, so one check covers both. */
export const STORAGE_FULL_TEXT = 'database or disk is full';

export function isStorageFullError(error: unknown): boolean {
  if (String(error).includes(STORAGE_FULL_TEXT)) return true;
  return error instanceof Error && isStorageFullError(error.cause);
}

/** Returns text that is safe to show: a raw error message never reaches the screen. */
export function describeError(error: unknown, fallbackMessage: string): string {
  if (error instanceof UserFacingError) return error.message;
  if (isStorageFullError(error)) return 'Storage is full. Free some space, then try again.';
  return fallbackMessage;
}

export function describeSaveError(error: unknown): string {
  return describeError(error, 'That could not be saved. Try again.');
}
