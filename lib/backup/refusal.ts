import { UserFacingError } from '@/lib/errors';
import { LIMITS_TEXT } from './limits';

const REFUSALS = {
  notZip: {
    title: 'This is not a backup',
    message: 'A backup is a zip file that Crimpsheet made on this screen.',
  },
  otherZip: {
    title: 'This is some other zip file',
    message: 'It holds no Crimpsheet backup.',
  },
  truncated: {
    title: 'This backup is cut off',
    message: 'The end of the file is missing. Copy or download it again.',
  },
  newerVersion: {
    title: 'This backup is from a newer version',
    message: 'Update Crimpsheet, then restore it.',
  },
  tooLarge: {
    title: 'This backup is too large',
    message: `A backup can hold ${LIMITS_TEXT}.`,
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'Part of the file has changed since it was made. Try another copy of it.',
  },
  invalidRows: {
    title: 'This backup has faulty records',
    message: 'It holds values that Crimpsheet does not accept. Try a copy that was not edited.',
  },
};

export type RefusalReason = keyof typeof REFUSALS;

/** The file cannot be restored, and trying it again would not help. */
export class RefusedBackupError extends UserFacingError {
  readonly reason: RefusalReason;
  readonly title: string;

  constructor(reason: RefusalReason, cause?: unknown) {
    super(REFUSALS[reason].message, { cause });
    this.reason = reason;
    this.title = REFUSALS[reason].title;
  }
}
