// Merges rack gear, amps, switches and FAT devices into one entry per physical unit.
import { pick } from 'es-toolkit';
import type { RowSets } from '@/lib/db/tables';
import { toNameKey } from '@/lib/text/search';
import { inferGearKind } from './deviceKinds';
import type { DeviceKind } from './deviceKinds';
import { NO_DEVICE_LINKS } from './fat';
import type { DeviceLinks, FatDevice } from './fat';

export interface Equipment {
  /** The id of `device`, or else of the first source row. */
  id: string;
  name: string;
  /** Null while the equipment is not on the sheet. */
  device: FatDevice | null;
  links: DeviceLinks;
  /** Null for a device without a source row. */
  kind: DeviceKind | null;
}

interface SourceRow {
  id: string;
  name: string;
  linkKey: keyof DeviceLinks;
  kind: DeviceKind;
}

export interface EquipmentIndex {
  entries: Equipment[];
  /** Matches a device's own name and the names of its source rows. */
  listByName(name: string): readonly Equipment[];
}

type EquipmentTables = RowSets<'gear' | 'amps' | 'switches' | 'fatDevices'>;

export const LINK_KEYS = ['gearId', 'ampId', 'switchId'] as const;

/** Gear comes first, so that an amp or switch row overrides the kind inferred from a name. */
function listSourceRows({ gear, amps, switches }: EquipmentTables): SourceRow[] {
  return [
    ...gear.map((row): SourceRow => ({ ...row, linkKey: 'gearId', kind: inferGearKind(row) })),
    ...amps.map((row): SourceRow => ({ ...row, linkKey: 'ampId', kind: 'amp' })),
    ...switches.map((row): SourceRow => ({ ...row, linkKey: 'switchId', kind: 'switch' })),
  ];
}

export function createEquipment(id: string, name: string): Equipment {
  return { id, name, device: null, links: { ...NO_DEVICE_LINKS }, kind: null };
}

/** Rows merge by stored link, then by name. Two rows of the same table never merge. */
export function indexEquipment(tables: EquipmentTables): EquipmentIndex {
  const entries = tables.fatDevices.map((device): Equipment => ({
    ...createEquipment(device.id, device.name),
    device,
    links: pick(device, LINK_KEYS),
  }));
  const entriesBySourceId = new Map(
    entries.flatMap((entry) => LINK_KEYS.map((key) => [entry.links[key], entry] as const)),
  );
  const entriesByName = new Map<string, Equipment[]>();
  const listByName = (name: string): Equipment[] => entriesByName.get(toNameKey(name)) ?? [];

  function registerName(name: string, entry: Equipment | undefined): void {
    if (entry) entriesByName.set(toNameKey(name), [...listByName(name), entry]);
  }

  function appendEntry({ id, name }: SourceRow): Equipment {
    const entry = createEquipment(id, name);
    entries.push(entry);
    registerName(name, entry);
    return entry;
  }

  const sourceRows = listSourceRows(tables);
  for (const entry of entries) registerName(entry.name, entry);
  for (const row of sourceRows) registerName(row.name, entriesBySourceId.get(row.id));
  for (const row of sourceRows) {
    const entry =
      entriesBySourceId.get(row.id) ??
      listByName(row.name).find(({ links }) => links[row.linkKey] === null) ??
      appendEntry(row);
    entry.links[row.linkKey] = row.id;
    entry.kind = row.kind;
  }
  return { entries, listByName };
}
