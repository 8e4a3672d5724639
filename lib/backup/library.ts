import { CATALOG_TABLE_NAMES } from '@/lib/catalog/catalog';
import type { GlobalData, Row, RowSets } from '@/lib/db/tables';

/** The tables whose rows a restore merges with the stored ones, parents first. */
export const MERGED_TABLE_NAMES = [...CATALOG_TABLE_NAMES, 'savedLeads', 'contactPresets'] as const;
export const LIBRARY_TABLE_NAMES = [...MERGED_TABLE_NAMES, 'brandingHeaders'] as const;

export type MergedTableName = (typeof MERGED_TABLE_NAMES)[number];

/** What the user has made outside any project. */
export type Library = RowSets<(typeof LIBRARY_TABLE_NAMES)[number]>;

const isOwnEntry = ({ builtIn }: { builtIn: boolean }): boolean => !builtIn;

const hasContent = ({ imageUri, text }: Row<'brandingHeaders'>): boolean =>
  imageUri !== null || text !== null;

export function selectLibrary(data: GlobalData): Library {
  return {
    cableTypes: data.cableTypes.filter(isOwnEntry),
    cableSpecs: data.cableSpecs.filter(isOwnEntry),
    connectorFamilies: data.connectorFamilies.filter(isOwnEntry),
    connectors: data.connectors.filter(isOwnEntry),
    savedLeads: data.savedLeads,
    contactPresets: data.contactPresets,
    brandingHeaders: data.brandingHeaders.filter(hasContent),
  };
}
