import { getCatalogPrefix } from '@/lib/cables/labelProposal';
import { describeLabelSeries, getLabelScheme } from '@/lib/cables/labelScheme';
import { describeHeatshrink } from '@/lib/cables/wording';
import type { Catalog } from '@/lib/catalog/catalog';
import type { StandardsRows } from '@/lib/standards/standards';
import type { Blocks } from '../blocks';
import { html } from '../html';
import { renderTable } from '../parts/table';
import { renderSubsection, renderParagraphs } from '../parts/text';
import type { SectionRenderer } from '../section';

function renderCableTypes(rows: StandardsRows, catalog: Catalog): Blocks {
  const scheme = getLabelScheme(rows);
  return renderTable({
    columns: [
      { title: 'Cable type', width: 1 },
      { title: 'Labels', width: 1 },
      { title: 'Jacket colour', width: 1 },
    ],
    rows: rows.cableTypeStandards.map(({ cableTypeId, labelPrefix, jacketColour }) => {
      const labels = describeLabelSeries(
        scheme,
        labelPrefix ?? getCatalogPrefix(cableTypeId, catalog),
      );
      const { name } = catalog.cableTypes.getById(cableTypeId);
      return {
        cells: [
          html`<b>${name}</b>`,
          html`<span class="mono">${labels}</span>`,
          jacketColour ?? 'Any',
        ],
      };
    }),
  });
}

function renderTitledText(title: string, text: string | null | undefined): Blocks {
  return renderSubsection({ title }, renderParagraphs(text));
}

export const standardsSection: SectionRenderer = {
  render({ data, catalog }) {
    const [standard] = data.standards;
    const heatshrink = standard?.hsEnabled
      ? `${describeHeatshrink(standard)}. The pull list gives each end’s own.`
      : null;
    return [
      renderSubsection({ title: 'Labelling scheme' }, [
        html`<p class="paragraph mono">${getLabelScheme(data)}</p>`,
        renderCableTypes(data, catalog),
      ]),
      renderTitledText('Heatshrink defaults', heatshrink),
      renderTitledText('Colour conventions', standard?.colourRules),
      renderTitledText('Other standards', standard?.body),
    ];
  },
};
