import { integer, text } from 'drizzle-orm/sqlite-core';
import { defineFlag, defineProjectTable, defineReference } from './builders';
import { cableTypes } from './catalog';

export const standards = defineProjectTable('standards', {
  body: text().notNull(),
  labelScheme: text(),
  colourRules: text(),
  hsEnabled: defineFlag(),
  /** Micrometres. */
  hsLength: integer(),
  hsUnit: text({ enum: ['in', 'mm'] }).notNull(),
  hsSize: text(),
  hsColour: text(),
});

export const cableTypeStandards = defineProjectTable('cable_type_standards', {
  cableTypeId: defineReference(cableTypes, 'restrict').notNull(),
  labelPrefix: text(),
  jacketColour: text(),
});
