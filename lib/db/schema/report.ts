import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineFlag, defineProjectTable, defineReference } from './builders';
import { customActions } from './survey';

export const contactPresets = sqliteTable('contact_presets', {
  id: text().primaryKey(),
  role: text({ enum: ['to', 'from'] }).notNull(),
  name: text().notNull(),
  company: text(),
  phone: text(),
  email: text(),
  sortOrder: integer().notNull(),
});

/** At most one row. */
export const brandingHeaders = sqliteTable('branding_headers', {
  id: text().primaryKey(),
  /** A name relative to the file store. */
  imageUri: text(),
  text: text(),
});

export const exportSettings = defineProjectTable('export_settings', {
  excludedSections: text({ mode: 'json' }).$type<string[]>().notNull(),
  paper: text({ enum: ['letter', 'a4'] }).notNull(),
  toPresetId: defineReference(contactPresets, 'set null'),
  fromPresetId: defineReference(contactPresets, 'set null'),
  branded: defineFlag(),
  notes: text().notNull(),
  /** Null prints every owner's actions. */
  surveyOwner: text({ enum: customActions.owner.enumValues }),
});
