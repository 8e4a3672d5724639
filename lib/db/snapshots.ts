import type { Change, RowReader } from './repository';
import { indexById } from './rows';
import { GLOBAL_TABLE_NAMES, GLOBAL_TABLES, PROJECT_TABLE_NAMES, PROJECT_TABLES } from './tables';
import type {
  AnyRow,
  GlobalData,
  ProjectData,
  ProjectTableName,
  RowSets,
  TableName,
} from './tables';

type AnyRowSets = Partial<Record<TableName, readonly AnyRow[]>>;

async function loadRowSets<Name extends TableName>(
  tables: readonly Name[],
  loadRows: (table: Name) => Promise<AnyRow[]>,
): Promise<RowSets<Name>> {
  const entries = await Promise.all(tables.map(async (table) => [table, await loadRows(table)]));
  return Object.fromEntries(entries);
}

export function loadGlobalData(reader: RowReader): Promise<GlobalData> {
  return loadRowSets(GLOBAL_TABLE_NAMES, (table) => reader.listRows(table));
}

export function loadProjectTables<Name extends ProjectTableName>(
  reader: RowReader,
  projectId: string,
  tables: readonly Name[],
): Promise<RowSets<Name>> {
  return loadRowSets(tables, (table: ProjectTableName) => reader.listRows(table, { projectId }));
}

export async function loadProjectData(
  reader: RowReader,
  projectId: string,
): Promise<ProjectData | null> {
  const [project] = await reader.listRows('projects', { id: projectId });
  if (!project) return null;
  return { project, ...(await loadProjectTables(reader, projectId, PROJECT_TABLE_NAMES)) };
}

function mergeRows(
  rows: readonly AnyRow[],
  kind: Change['kind'],
  changedRows: readonly AnyRow[],
): AnyRow[] {
  const changedById = indexById(changedRows);
  if (kind === 'delete') return rows.filter((row) => !changedById.has(row.id));
  const merged =
    kind === 'insert'
      ? [...rows, ...changedRows]
      : rows.map((row) => changedById.get(row.id) ?? row);
  return merged.sort(
    (first, second) => Number(first.sortOrder ?? 0) - Number(second.sortOrder ?? 0),
  );
}

/** Untouched tables and rows keep their identity, so screens that read them do not re-render. */
function applyChange<Data extends AnyRowSets>(data: Data, { kind, table, rows }: Change): Data {
  if (rows.length === 0) return data;
  return { ...data, [table]: mergeRows(data[table] ?? [], kind, rows) };
}

export function applyGlobalChange(data: GlobalData, change: Change): GlobalData {
  return change.table in GLOBAL_TABLES ? applyChange(data, change) : data;
}

export function applyProjectChange(data: ProjectData, change: Change): ProjectData {
  const projectId = data.project.id;
  if (change.table === 'projects') {
    const project = change.rows.find((row) => row.id === projectId);
    return project ? { ...data, project: { ...data.project, ...project } } : data;
  }
  if (!(change.table in PROJECT_TABLES)) return data;
  const rows = change.rows.filter((row) => row.projectId === projectId);
  return applyChange(data, { ...change, rows });
}
