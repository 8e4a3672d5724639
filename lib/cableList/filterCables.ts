import { compact, xor } from 'es-toolkit';
import { BENCH_STATUS_LABELS, getBenchStatus } from '@/lib/bench/progress';
import type { Cable } from '@/lib/cables/cable';
import type { Catalog } from '@/lib/catalog/catalog';
import type { WarningsByCableId } from '@/lib/checks/checkProject';
import type { Room } from '@/lib/rooms/rooms';

export const FLAG_LABELS = {
  warning: 'Has a warning',
  estimated: 'Estimated',
  changed: 'Changed after cutting',
};

export interface FilterContext {
  catalog: Catalog;
  rooms: readonly Room[];
  warningsByCableId: WarningsByCableId;
}

interface FilterOption {
  id: string;
  name: string;
}

interface Facet {
  title: string;
  listOptions(context: FilterContext): readonly FilterOption[];
  /** Returns the ids of the options that `cable` matches. */
  getOptionIds(cable: Cable, context: FilterContext): string[];
}

function toFilterOptions(labels: Record<string, string>): FilterOption[] {
  return Object.entries(labels).map(([id, name]) => ({ id, name }));
}

const FACETS = {
  cableType: {
    title: 'Cable type',
    listOptions: ({ catalog }) => catalog.cableTypes.all,
    getOptionIds: (cable, { catalog }) => [
      catalog.cableSpecs.getById(cable.cableSpecId).cableTypeId,
    ],
  },
  progress: {
    title: 'Progress',
    listOptions: () => toFilterOptions(BENCH_STATUS_LABELS),
    getOptionIds: (cable) => [getBenchStatus(cable)],
  },
  flag: {
    title: 'To check',
    listOptions: () => toFilterOptions(FLAG_LABELS),
    getOptionIds: (cable, { warningsByCableId }) => listFlags(cable, warningsByCableId),
  },
  room: {
    title: 'Room',
    listOptions: ({ rooms }) => rooms,
    getOptionIds: listRoomIds,
  },
} satisfies Record<string, Facet>;

type FacetKey = keyof typeof FACETS;

/** The chosen option ids. A cable must match one option of each facet that has any chosen. */
export type CableFilter = Record<FacetKey, readonly string[]>;

export const EMPTY_FILTER: CableFilter = { cableType: [], progress: [], flag: [], room: [] };

const FACET_ENTRIES = Object.entries(FACETS) as [FacetKey, Facet][];

export function listRoomIds({ fromRoomId, toRoomId }: Cable): string[] {
  return compact([fromRoomId, toRoomId]);
}

/** Lists the reasons to check `cable` before work on it continues. */
export function listFlags(
  cable: Cable,
  warningsByCableId: WarningsByCableId,
): (keyof typeof FLAG_LABELS)[] {
  return compact([
    warningsByCableId.has(cable.id) && 'warning',
    cable.estimated && 'estimated',
    cable.changedAfterCutting && 'changed',
  ] as const);
}

export function filterCables(
  cables: readonly Cable[],
  filter: CableFilter,
  context: FilterContext,
): readonly Cable[] {
  const activeFacets = FACET_ENTRIES.filter(([key]) => filter[key].length > 0);
  if (activeFacets.length === 0) return cables;
  return cables.filter((cable) =>
    activeFacets.every(([key, facet]) =>
      facet.getOptionIds(cable, context).some((id) => filter[key].includes(id)),
    ),
  );
}

interface FacetOptions {
  key: FacetKey;
  title: string;
  options: FilterOption[];
}

/** Lists, by facet, the options that one of `cables` matches or that `filter` has chosen. */
export function listFacetOptions(
  cables: readonly Cable[],
  filter: CableFilter,
  context: FilterContext,
): FacetOptions[] {
  return FACET_ENTRIES.map(([key, { title, listOptions, getOptionIds }]) => {
    const ids = new Set(
      filter[key].concat(cables.flatMap((cable) => getOptionIds(cable, context))),
    );
    return { key, title, options: listOptions(context).filter((option) => ids.has(option.id)) };
  }).filter((facet) => facet.options.length > 0);
}

export function listChosenOptions(
  filter: CableFilter,
  context: FilterContext,
): (FilterOption & { facetKey: FacetKey })[] {
  return listFacetOptions([], filter, context).flatMap(({ key, options }) =>
    options.map(({ id, name }) => ({ id, name, facetKey: key })),
  );
}

export function toggleFilterOption(filter: CableFilter, key: FacetKey, id: string): CableFilter {
  return { ...filter, [key]: xor(filter[key], [id]) };
}

export function isFilterActive(filter: CableFilter): boolean {
  return Object.values(filter).some((ids) => ids.length > 0);
}
