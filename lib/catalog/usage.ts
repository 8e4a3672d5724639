import { groupBy, unionBy } from 'es-toolkit';
import type { CableRun } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';
import type { RowReader, Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';
import { UserFacingError } from '@/lib/errors';
import { formatCount } from '@/lib/text/phrases';
import type { CatalogTableName, Gender } from './catalog';

interface ProjectUse {
  projectId: string;
  name: string;
}

const MAX_LISTED_NAME_COUNT = 3;
const ALL_GENDERS: readonly Gender[] = ['m', 'f', 'none'];

/** Returns the line "Saved leads: A, B, C and 2 others", or no line when `rows` is empty. */
function describeUses(heading: string, rows: readonly { name: string }[]): string[] {
  if (rows.length === 0) return [];
  const names = rows.slice(0, MAX_LISTED_NAME_COUNT).map((row) => row.name);
  const otherCount = rows.length - names.length;
  const suffix = otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : '';
  return [`${heading}: ${names.join(', ')}${suffix}`];
}

async function describeProjectUses(
  reader: RowReader,
  noun: string,
  uses: readonly ProjectUse[],
): Promise<string[]> {
  const usesByProjectId = groupBy(uses, (use) => use.projectId);
  const projects = await reader.listRows('projects', { id: Object.keys(usesByProjectId) });
  return projects.flatMap(({ id, name }) =>
    describeUses(`${noun} in ${name}`, usesByProjectId[id] ?? []),
  );
}

function describeRunUses(reader: RowReader, runs: readonly CableRun[]): Promise<string[]> {
  const uses = runs.map((run) => ({ projectId: run.projectId, name: formatLabel(run) }));
  return describeProjectUses(reader, 'Cables', uses);
}

async function listCableTypeUses(reader: RowReader, cableTypeId: string): Promise<string[]> {
  const standards = await reader.listRows('cableTypeStandards', { cableTypeId });
  const projects = await reader.listRows('projects', { id: standards.map((row) => row.projectId) });
  return [
    ...describeUses('Cables of this type', await reader.listRows('cableSpecs', { cableTypeId })),
    ...describeUses('Project standards', projects),
  ];
}

async function listCableSpecUses(reader: RowReader, cableSpecId: string): Promise<string[]> {
  return [
    ...(await describeRunUses(reader, await reader.listRows('cableRuns', { cableSpecId }))),
    ...describeUses('Saved leads', await reader.listRows('savedLeads', { cableSpecId })),
  ];
}

async function listFamilyUses(reader: RowReader, familyId: string): Promise<string[]> {
  const subFamilies = await reader.listRows('connectorFamilies', { parentId: familyId });
  return [
    ...describeUses('Connectors in this family', await reader.listRows('connectors', { familyId })),
    ...describeUses('Sub-families', subFamilies),
  ];
}

export async function listConnectorUses(
  reader: RowReader,
  connectorId: string,
  genders = ALL_GENDERS,
): Promise<string[]> {
  const isUse = (end: { connectorId: string | null; gender: Gender }): boolean =>
    end.connectorId === connectorId && genders.includes(end.gender);
  const endIds = listIds((await reader.listRows('cableEnds', { connectorId })).filter(isUse));
  const runs = unionBy(
    await reader.listRows('cableRuns', { endAId: endIds }),
    await reader.listRows('cableRuns', { endBId: endIds }),
    (run) => run.id,
  );
  // A saved lead holds its ends as JSON, which no foreign key protects.
  const leads = (await reader.listRows('savedLeads')).filter(
    ({ endA, endB }) => isUse(endA) || isUse(endB),
  );
  const links = (await reader.listRows('endpointConnectors', { connectorId })).filter(isUse);
  const endpoints = await reader.listRows('endpoints', {
    id: links.map((link) => link.endpointId),
  });
  return [
    ...(await describeRunUses(reader, runs)),
    ...describeUses('Saved leads', leads),
    ...(await describeProjectUses(reader, 'Endpoints', endpoints)),
  ];
}

const USE_QUERIES = {
  cableTypes: listCableTypeUses,
  cableSpecs: listCableSpecUses,
  connectorFamilies: listFamilyUses,
  connectors: listConnectorUses,
};

/** Says where an entry is used, one line for each kind of use and project. Empty when unused. */
export function listEntryUses(
  reader: RowReader,
  table: CatalogTableName,
  entryId: string,
): Promise<string[]> {
  return USE_QUERIES[table](reader, entryId);
}

/** Deletes one of the user's own entries. Throws for a built-in entry, and for one in use. */
export async function deleteEntry(
  transaction: Transaction,
  table: CatalogTableName,
  entryId: string,
): Promise<void> {
  const [entry] = await transaction.listRows(table, { id: entryId });
  if (entry?.builtIn) throw new UserFacingError('Built-in entries cannot be deleted.');
  const uses = await listEntryUses(transaction, table, entryId);
  if (uses.length > 0) throw new UserFacingError(`It is still in use. ${uses.join('. ')}.`);
  await transaction.deleteRows(table, [entryId]);
}
