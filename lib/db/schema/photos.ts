import { integer, text } from 'drizzle-orm/sqlite-core';
import { defineProjectTable, defineReference } from './builders';
import { rooms } from './rooms';

export const photos = defineProjectTable('photos', {
  /** A name relative to the file store, because iOS moves the app's directory on update. */
  localUri: text().notNull(),
  thumbnailUri: text().notNull(),
  caption: text(),
  takenAt: text().notNull(),
  roomId: defineReference(rooms, 'set null'),
  questionId: text(),
  subject: text({ enum: ['frontWall', 'backWall', 'leftWall', 'rightWall', 'ceiling', 'floor'] }),
  width: integer().notNull(),
  height: integer().notNull(),
  sortOrder: integer().notNull(),
});
