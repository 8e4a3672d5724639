import type { Cable } from '@/lib/cables/cable';
import type { Catalog } from '@/lib/catalog/catalog';
import { listBuiltEnds } from './builtEnds';
import { buildBoughtSection, buildCableSection } from './cableSections';
import { buildCollarSection, buildConnectorSection, buildFerruleSection } from './endSections';
import { buildHeatshrinkSection } from './heatshrinkSection';
import type { PartsSection, TotalsOptions } from './partsLine';

/** Totals everything that `cables` need. Sections with no lines are left out. */
export function buildPartsList(
  cables: readonly Cable[],
  catalog: Catalog,
  options: TotalsOptions,
): PartsSection[] {
  const builtEnds = listBuiltEnds(cables);
  return [
    buildCableSection(cables, catalog, options),
    buildConnectorSection(builtEnds, catalog, options),
    buildFerruleSection(builtEnds, options),
    buildHeatshrinkSection(builtEnds, options),
    buildCollarSection(builtEnds, options),
    buildBoughtSection(cables, catalog, options),
  ].filter((section) => section.lines.length > 0);
}
