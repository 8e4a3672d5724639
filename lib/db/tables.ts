import { ampChannels, amps } from './schema/amps';
import { cableEnds, cableRuns, totalsSettings } from './schema/cables';
import { cableSpecs, cableTypes, connectorFamilies, connectors } from './schema/catalog';
import { drafts } from './schema/drafts';
import { endpointConnectors, endpoints } from './schema/endpoints';
import { fatDevices, fatItems } from './schema/fat';
import { savedLeads } from './schema/leads';
import { notes, returnItems } from './schema/notes';
import { photos } from './schema/photos';
import { projects } from './schema/projects';
import { gear, rackSettings } from './schema/rack';
import { brandingHeaders, contactPresets, exportSettings } from './schema/report';
import { rooms } from './schema/rooms';
import { routes } from './schema/routing';
import { settings } from './schema/settings';
import { cableTypeStandards, standards } from './schema/standards';
import {
  actionClosures,
  customActions,
  customQuestions,
  measuredRoutes,
  sectionNotes,
  surveyAnswers,
  surveySettings,
} from './schema/survey';
import { switches, switchPorts } from './schema/switches';

/** A project's child tables, parents first. Loading, duplicating and backup all follow this list. */
export const PROJECT_TABLES = {
  rooms,
  cableEnds,
  cableRuns,
  totalsSettings,
  standards,
  cableTypeStandards,
  surveySettings,
  customQuestions,
  surveyAnswers,
  sectionNotes,
  actionClosures,
  customActions,
  measuredRoutes,
  photos,
  gear,
  rackSettings,
  routes,
  amps,
  ampChannels,
  endpoints,
  endpointConnectors,
  switches,
  switchPorts,
  notes,
  returnItems,
  fatDevices,
  fatItems,
  exportSettings,
};

/** Tables that no single project owns, parents first. They stay in memory while the app runs. */
export const GLOBAL_TABLES = {
  settings,
  projects,
  cableTypes,
  cableSpecs,
  connectorFamilies,
  connectors,
  savedLeads,
  contactPresets,
  brandingHeaders,
};

export const TABLES = { ...GLOBAL_TABLES, ...PROJECT_TABLES, drafts };

export type ProjectTableName = keyof typeof PROJECT_TABLES;
export type GlobalTableName = keyof typeof GLOBAL_TABLES;
export type TableName = keyof typeof TABLES;

export const PROJECT_TABLE_NAMES = Object.keys(PROJECT_TABLES) as ProjectTableName[];
export const GLOBAL_TABLE_NAMES = Object.keys(GLOBAL_TABLES) as GlobalTableName[];
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

type RowsByTable = { [Name in TableName]: (typeof TABLES)[Name]['$inferSelect'] };

export type Row<Name extends TableName> = RowsByTable[Name];
export type RowSets<Names extends TableName> = { [Name in Names]: readonly Row<Name>[] };

export type Project = Row<'projects'>;
export type ProjectData = { project: Project } & RowSets<ProjectTableName>;
export type GlobalData = RowSets<GlobalTableName>;

/** A row of any table, for code that handles all tables alike. */
export type AnyRow = { id: string } & Record<string, unknown>;

/** Every column that owns a file in the file store. */
export const FILE_COLUMNS: { [Name in TableName]?: readonly (keyof Row<Name> & string)[] } = {
  photos: ['localUri', 'thumbnailUri'],
  brandingHeaders: ['imageUri'],
};
