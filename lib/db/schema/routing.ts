import { integer, text } from 'drizzle-orm/sqlite-core';
import { defineProjectTable, defineReference } from './builders';
import { cableRuns } from './cables';

export const routes = defineProjectTable('routes', {
  source: text().notNull(),
  destination: text().notNull(),
  signal: text({
    enum: [
      'analog',
      'digital',
      'AES',
      'Dante',
      'speaker',
      'HDMI',
      'HDBaseT',
      'SDI',
      'network',
      'fibre',
      'USB',
      'RF',
      'DMX',
      'control',
      'other',
    ],
  }).notNull(),
  cableRunId: defineReference(cableRuns, 'set null'),
  note: text(),
  sortOrder: integer().notNull(),
});
