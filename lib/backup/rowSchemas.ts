import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';
import { ampChannelRules, ampRules } from '@/lib/amps/recordRules';
import { cableEndRules, cableRunRules, savedLeadRules } from '@/lib/cables/recordRules';
import {
  cableSpecRules,
  cableTypeRules,
  connectorFamilyRules,
  connectorRules,
} from '@/lib/catalog/recordRules';
import { contactPresetRules } from '@/lib/contacts/recordRules';
import { PROJECT_TABLE_NAMES, TABLES } from '@/lib/db/tables';
import type { ProjectData, Row, TableName } from '@/lib/db/tables';
import { endpointConnectorRules, endpointRules } from '@/lib/endpoints/recordRules';
import { fatDeviceRules, fatItemRules } from '@/lib/fat/recordRules';
import { returnItemRules } from '@/lib/notes/recordRules';
import { photoRules } from '@/lib/photos/recordRules';
import { projectFormSchema } from '@/lib/projects/projectForm';
import { gearRules, rackSettingsRules } from '@/lib/rack/recordRules';
import { roomRules } from '@/lib/rooms/recordRules';
import { routeRules } from '@/lib/routing/recordRules';
import { cableTypeStandardRules, standardRules } from '@/lib/standards/recordRules';
import {
  actionClosureRules,
  customActionRules,
  customQuestionRules,
  measuredRouteRules,
  surveyAnswerRules,
} from '@/lib/survey/recordRules';
import { switchPortRules, switchRules } from '@/lib/switches/recordRules';
import { totalsSettingsRules } from '@/lib/totals/recordRules';
import type { RowsEntry } from './format';
import { LIBRARY_TABLE_NAMES } from './library';
import type { Library } from './library';

const RULES_BY_TABLE: Partial<Record<TableName, z.ZodType>> = {
  projects: z.object({
    name: projectFormSchema.shape.name,
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  }),
  cableTypes: cableTypeRules,
  cableSpecs: cableSpecRules,
  connectorFamilies: connectorFamilyRules,
  connectors: connectorRules,
  savedLeads: savedLeadRules,
  contactPresets: contactPresetRules,
  rooms: roomRules,
  cableEnds: cableEndRules,
  cableRuns: cableRunRules,
  totalsSettings: totalsSettingsRules,
  standards: standardRules,
  cableTypeStandards: cableTypeStandardRules,
  customQuestions: customQuestionRules,
  surveyAnswers: surveyAnswerRules,
  actionClosures: actionClosureRules,
  customActions: customActionRules,
  measuredRoutes: measuredRouteRules,
  photos: photoRules,
  gear: gearRules,
  rackSettings: rackSettingsRules,
  routes: routeRules,
  amps: ampRules,
  ampChannels: ampChannelRules,
  endpoints: endpointRules,
  endpointConnectors: endpointConnectorRules,
  switches: switchRules,
  switchPorts: switchPortRules,
  returnItems: returnItemRules,
  fatDevices: fatDeviceRules,
  fatItems: fatItemRules,
  exportSettings: z.object({ excludedSections: z.array(z.string()) }),
};

/** The rules only check the row. Their output is not used, because it trims text. */
function createRowSchema<Name extends TableName>(table: Name): z.ZodType<Row<Name>> {
  const definition: SQLiteTable = TABLES[table];
  const schema: z.ZodType = createSelectSchema(definition).superRefine((row, context) => {
    const issues = RULES_BY_TABLE[table]?.safeParse(row).error?.issues ?? [];
    for (const { path, message } of issues) context.addIssue({ code: 'custom', path, message });
  });
  return schema as z.ZodType<Row<Name>>;
}

type RowSetsShape<Names extends TableName> = { [Name in Names]: z.ZodType<Row<Name>[]> };

function createRowSetsShape<Name extends TableName>(tables: readonly Name[]): RowSetsShape<Name> {
  const entries = tables.map((table) => [table, z.array(createRowSchema(table))]);
  return Object.fromEntries(entries);
}

function createEntrySchema<Rows>(rows: z.ZodType<Rows>): z.ZodType<RowsEntry<Rows>> {
  return z.object({ formatVersion: z.int(), missingFileNames: z.array(z.string()), rows });
}

export const libraryEntrySchema = createEntrySchema<Library>(
  z.object(createRowSetsShape(LIBRARY_TABLE_NAMES)),
);

export const projectEntrySchema = createEntrySchema<ProjectData>(
  z.object({ project: createRowSchema('projects'), ...createRowSetsShape(PROJECT_TABLE_NAMES) }),
);
