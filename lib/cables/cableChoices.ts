import { partition } from 'es-toolkit';
import type { CableSpec, Catalog } from '@/lib/catalog/catalog';
import { searchCableSpecs } from '@/lib/catalog/search';
import { describeCableFigures } from '@/lib/catalog/wording';
import { joinDetails } from '@/lib/text/phrases';

/** One row of the cable picker. */
export interface CableChoice {
  id: string;
  name: string;
  description?: string;
  /** Set on the first row of a group. */
  heading?: string;
  /** Undefined for a row that is a cable type. */
  spec?: CableSpec;
}

function toSpecChoice(spec: CableSpec, typeName?: string): CableChoice {
  const description = joinDetails(typeName, describeCableFigures(spec));
  return { id: spec.id, name: spec.name, description, spec };
}

function listGroup(heading: string, specs: readonly CableSpec[]): CableChoice[] {
  return specs.map((spec, index) => ({
    ...toSpecChoice(spec),
    heading: index === 0 ? heading : undefined,
  }));
}

/** Lists the matches of `query` in any type, or else the cables of `typeId`, or else the types. */
export function listCableChoices(
  catalog: Catalog,
  typeId: string | null,
  query: string,
): CableChoice[] {
  if (query.trim() !== '') {
    return searchCableSpecs(query, catalog).map((spec) =>
      toSpecChoice(spec, catalog.cableTypes.getById(spec.cableTypeId).name),
    );
  }
  if (typeId === null) return catalog.cableTypes.all.map(({ id, name }) => ({ id, name }));
  const [genericSpecs, partSpecs] = partition(
    catalog.cableSpecs.all.filter((spec) => spec.cableTypeId === typeId),
    (spec) => spec.isGeneric,
  );
  return [...listGroup('By construction', genericSpecs), ...listGroup('By part number', partSpecs)];
}
