// Read from the schema, so that a new column fails the report's tests until the fixture covers it.
import { getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { TABLES } from '../../../lib/db/tables';

const UNPRINTED_TABLES = ['settings', 'drafts', 'savedLeads', 'connectorFamilies'];

const UNPRINTED_COLUMNS = [
  'projects.createdAt',
  'projects.updatedAt',
  'connectors.artKey',
  'brandingHeaders.imageUri',
  'actionClosures.closedAnswer',
  'photos.localUri',
  'photos.thumbnailUri',
  'fatItems.templateKey',
];

const TIMESTAMP_COLUMNS = ['photos.takenAt', 'fatItems.testedAt'];

const columns = Object.entries(omit(TABLES, UNPRINTED_TABLES)).flatMap(([tableName, table]) =>
  Object.entries(getTableColumns(table)).map(([columnName, { dataType, enumValues }]) => ({
    key: `${tableName}.${columnName}`,
    dataType,
    enumValues,
  })),
);

/** Every column of free text that the report must print, as `table.column`. */
export const TEXT_COLUMN_KEYS = columns
  .filter(({ dataType, enumValues }) => dataType === 'string' && !enumValues)
  .map(({ key }) => key)
  .filter((key) => !/(\.id|Id)$/.test(key))
  .filter((key) => ![...UNPRINTED_COLUMNS, ...TIMESTAMP_COLUMNS].includes(key));

export const ENUM_VALUES = columns.flatMap(({ enumValues }) => enumValues ?? []);
