// In every figure column, null means unknown, and the build checks skip it.
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import { defineFlag, defineReference } from './builders';

const defineEntryColumns = () => ({
  id: text().primaryKey(),
  name: text().notNull(),
  /** Trade names and other spellings, for search and import. */
  aliases: text({ mode: 'json' }).$type<string[]>().notNull(),
  sortOrder: integer().notNull(),
  builtIn: defineFlag(),
});

export const cableTypes = sqliteTable('cable_types', {
  ...defineEntryColumns(),
  /** Starts a proposed label, unless the project's standards give another prefix. */
  labelPrefix: text(),
});

export const cableSpecs = sqliteTable('cable_specs', {
  ...defineEntryColumns(),
  cableTypeId: defineReference(cableTypes, 'restrict').notNull(),
  /** A construction such as "12/2", as opposed to a maker's part number. */
  isGeneric: defineFlag(),
  /** Insulated cores only. */
  conductors: integer(),
  /** Shields or drain wires that can be terminated. */
  shieldCount: integer(),
  awg: integer(),
  areaMm2: real(),
  /** Micrometres. */
  outerDiameter: integer(),
  impedanceOhms: integer(),
  /** Micrometres. The longest run that the cable's signal reliably covers. */
  maxRunLength: integer(),
  isPlenum: integer({ mode: 'boolean' }),
  isUsuallyBought: defineFlag(),
});

export const connectorFamilies = sqliteTable('connector_families', {
  ...defineEntryColumns(),
  parentId: text().references((): AnySQLiteColumn => connectorFamilies.id, {
    onDelete: 'restrict',
  }),
  /** Shown as a heading in its parent's list, instead of as a step of the drill-down. */
  isHeading: defineFlag(),
  artKey: text().notNull(),
});

export const connectors = sqliteTable('connectors', {
  ...defineEntryColumns(),
  familyId: defineReference(connectorFamilies, 'restrict').notNull(),
  /** The most common gender comes first. */
  genders: text({ mode: 'json' }).$type<('m' | 'f' | 'none')[]>().notNull(),
  /** Selects the words for the genders, and whether a description includes them. */
  genderWording: text({
    enum: ['maleFemale', 'plugSocket', 'plugReceptacle', 'pinned', 'euroblock', 'hidden'],
  }).notNull(),
  artKey: text().notNull(),
  contactCount: integer(),
  impedanceOhms: integer(),
  /** Micrometres. */
  maxCableDiameter: integer(),
  /** The thickest wire that a terminal accepts. */
  thickestAwg: integer(),
  isPanel: defineFlag(),
  hasScrewTerminals: defineFlag(),
  isMains: defineFlag(),
});
