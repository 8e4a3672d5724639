import { integer, text } from 'drizzle-orm/sqlite-core';
import { defineFlag, defineProjectTable } from './builders';

export const rooms = defineProjectTable('rooms', {
  name: text().notNull(),
  sortOrder: integer().notNull(),
  /** False for a location that only cables, endpoints, photos or the rack refer to. */
  surveyed: defineFlag(),
  /** False while the room holds copied survey answers that nobody has confirmed. */
  copyConfirmed: defineFlag(),
});
