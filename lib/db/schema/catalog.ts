import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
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

export const cableTypes = sqliteTable('cable_types', defineEntryColumns());

export const cableSpecs = sqliteTable('cable_specs', {
  ...defineEntryColumns(),
  cableTypeId: defineReference(cableTypes, 'restrict').notNull(),
  conductors: integer(),
  awg: integer(),
});

export const connectorFamilies = sqliteTable('connector_families', {
  ...defineEntryColumns(),
  parentId: text().references((): AnySQLiteColumn => connectorFamilies.id, {
    onDelete: 'restrict',
  }),
});

export const connectors = sqliteTable('connectors', {
  ...defineEntryColumns(),
  familyId: defineReference(connectorFamilies, 'restrict').notNull(),
  genders: text({ mode: 'json' }).$type<('m' | 'f' | 'none')[]>().notNull(),
  artKey: text().notNull(),
});
