import { integer, real, text } from 'drizzle-orm/sqlite-core';
import { defineFlag, defineProjectTable, defineReference } from './builders';
import { cableSpecs, connectors } from './catalog';
import { rooms } from './rooms';

export const cableEnds = defineProjectTable('cable_ends', {
  kind: text({ enum: ['connector', 'ferrule'] }).notNull(),
  connectorId: defineReference(connectors, 'restrict'),
  gender: text({ enum: ['m', 'f', 'none'] }).notNull(),
  connectorCount: integer().notNull(),
  ferruleAwg: integer(),
  /** The ferrules of the whole end, whatever `connectorCount` is. */
  ferruleConductors: integer(),
  hsEnabled: defineFlag(),
  /** Micrometres. */
  hsLength: integer(),
  hsUnit: text({ enum: ['in', 'mm'] }).notNull(),
  hsSize: text(),
  hsColour: text(),
});

export const cableRuns = defineProjectTable('cable_runs', {
  label: text().notNull(),
  cableSpecId: defineReference(cableSpecs, 'restrict').notNull(),
  endAId: defineReference(cableEnds, 'cascade').notNull(),
  endBId: defineReference(cableEnds, 'cascade').notNull(),
  collar: text(),
  jacketColour: text().notNull(),
  quantity: integer().notNull(),
  /** Micrometres. */
  lengthEach: integer().notNull(),
  /** Fractional, so that inserting between two rows rewrites no others. */
  sortOrder: real().notNull(),
  fromRoomId: defineReference(rooms, 'set null'),
  toRoomId: defineReference(rooms, 'set null'),
  note: text(),
  bought: defineFlag(),
  numberEachPiece: defineFlag(),
  estimated: defineFlag(),
  throughVoid: defineFlag(),
  acceptedWarnings: text({ mode: 'json' }).$type<string[]>().notNull(),
  cutCount: integer().notNull(),
  labelledCount: integer().notNull(),
  endACount: integer().notNull(),
  endBCount: integer().notNull(),
  testedCount: integer().notNull(),
  changedAfterCutting: defineFlag(),
});

export const totalsSettings = defineProjectTable('totals_settings', {
  sparePercent: integer(),
  /** Micrometres. */
  reelLength: integer(),
});
