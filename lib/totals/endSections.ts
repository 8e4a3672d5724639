import { sumBy } from 'es-toolkit';
import { BLANK_END } from '@/lib/cables/cable';
import { describeFerruleSize } from '@/lib/cables/wording';
import type { Catalog } from '@/lib/catalog/catalog';
import { isSizedToCable } from '@/lib/catalog/families';
import { describeConnector } from '@/lib/catalog/wording';
import { toNameKey } from '@/lib/text/search';
import { formatNumber } from '@/lib/units/number';
import { countConnectors } from './builtEnds';
import type { BuiltEnd } from './builtEnds';
import { listGroups, sortByName } from './grouping';
import { createPartsLine, describeCounts } from './partsLine';
import type { PartsSection, TotalsOptions } from './partsLine';

/** The catalog's ends that are made from the cable alone. */
const PARTLESS_CONNECTOR_IDS = new Set(['bare', 'tinned', 'unterminated']);

/** Totals by connector and gender, and also by cable for a connector that is sized to its cable. */
export function buildConnectorSection(
  builtEnds: readonly BuiltEnd[],
  catalog: Catalog,
  { sparePercent }: TotalsOptions,
): PartsSection {
  const parts = builtEnds.flatMap((builtEnd) => {
    const { kind, connectorId } = builtEnd.end;
    const isPart = kind === 'connector' && connectorId && !PARTLESS_CONNECTOR_IDS.has(connectorId);
    return isPart ? { ...builtEnd, connectorId } : [];
  });
  const groups = listGroups(parts, ({ connectorId, end }) => `${connectorId}\n${end.gender}`);

  const lines = groups.map(({ key, items }) => {
    const [{ connectorId, end }] = items;
    const connector = catalog.connectors.getById(connectorId);
    const isSized = isSizedToCable(connector, catalog);
    const sizes = listGroups(items, (item) => (isSized ? item.cableSpecId : '')).map((size) => ({
      cableSpecId: size.key,
      count: sumBy(size.items, countConnectors),
    }));
    const sizeLines = (isSized ? sizes : []).map(({ cableSpecId, count }) =>
      createPartsLine({
        id: cableSpecId,
        name: `For ${catalog.cableSpecs.getById(cableSpecId).name}`,
        ...describeCounts([count], sparePercent),
      }),
    );
    const counts = sizes.map((size) => size.count);
    return createPartsLine(
      {
        id: key,
        name: describeConnector(connector, end.gender),
        end: { ...BLANK_END, connectorId, gender: end.gender },
        ...describeCounts(counts, sparePercent),
      },
      sortByName(sizeLines),
    );
  });
  const total = formatNumber(sumBy(parts, countConnectors));
  return { id: 'connectors', title: 'Connectors', total, lines: sortByName(lines) };
}

/** Totals by AWG, on ferrule ends and on screw-terminal connectors alike. */
export function buildFerruleSection(
  builtEnds: readonly BuiltEnd[],
  { sparePercent }: TotalsOptions,
): PartsSection {
  const parts = builtEnds.flatMap(({ end: { ferruleAwg, ferruleConductors }, quantity }) =>
    ferruleAwg && ferruleConductors ? { ferruleAwg, count: quantity * ferruleConductors } : [],
  );
  const lines = listGroups(parts, (part) => String(part.ferruleAwg)).map(({ key, items }) =>
    createPartsLine({
      id: key,
      name: describeFerruleSize(items[0].ferruleAwg),
      end: { ...BLANK_END, kind: 'ferrule', ferruleConductors: 1 },
      ...describeCounts([sumBy(items, (item) => item.count)], sparePercent),
    }),
  );
  const total = formatNumber(sumBy(parts, (part) => part.count));
  return { id: 'ferrules', title: 'Ferrules', total, lines: sortByName(lines) };
}

/** Totals by colour. A cable takes one collar at each connector. */
export function buildCollarSection(
  builtEnds: readonly BuiltEnd[],
  { sparePercent }: TotalsOptions,
): PartsSection {
  const parts = builtEnds.flatMap((builtEnd) =>
    builtEnd.collar ? { ...builtEnd, collar: builtEnd.collar } : [],
  );
  const lines = listGroups(parts, (part) => toNameKey(part.collar)).map(({ key, items }) =>
    createPartsLine({
      id: key,
      name: items[0].collar,
      colour: items[0].collar,
      ...describeCounts([sumBy(items, countConnectors)], sparePercent),
    }),
  );
  const total = formatNumber(sumBy(parts, countConnectors));
  return { id: 'collars', title: 'Collars', total, lines: sortByName(lines) };
}
