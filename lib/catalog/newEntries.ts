// The values that the form of a new entry starts with. An entry without an id is saved as new.
import { buildCopyName } from '@/lib/text/copyName';
import type { CableSpec, Catalog, Connector } from './catalog';
import { listFamilyConnectors } from './families';

/** Copies an entry's figures. Its trade names stay with the original. */
export function buildEntryCopy<Entry extends CableSpec | Connector>(
  entry: Entry,
  siblings: readonly Entry[],
): Partial<Entry> {
  const name = buildCopyName(
    entry.name,
    siblings.map((sibling) => sibling.name),
  );
  return { ...entry, id: undefined, sortOrder: undefined, name, aliases: [] };
}

/** A new connector starts with its family's drawing, and as mains or screw-terminal if that is. */
export function buildNewConnector(familyId: string | null, catalog: Catalog): Partial<Connector> {
  const family = catalog.connectorFamilies.findById(familyId);
  if (!family) return {};
  const [typicalConnector] = listFamilyConnectors(family.id, catalog);
  return {
    familyId: family.id,
    artKey: family.artKey,
    isMains: typicalConnector?.isMains,
    hasScrewTerminals: typicalConnector?.hasScrewTerminals,
  };
}
