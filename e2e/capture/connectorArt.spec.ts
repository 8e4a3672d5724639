// Contact sheets of every built-in connector and gender, for reviewing the line-art.
import { test } from '@playwright/test';
import { chunk } from 'es-toolkit';
import {
  getConnectorDrawing,
  getEndDrawing,
  mirrorDrawing,
  renderSvgSymbol,
  renderSvgUse,
} from '@/lib/art';
import { BLANK_END } from '@/lib/cables/cable';
import { describeEnd } from '@/lib/cables/wording';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import { createCatalog } from '@/lib/catalog/catalog';
import { describeConnector } from '@/lib/catalog/wording';
import { COLOR_SCHEMES } from '@/theme/colors';

const ENTRIES_PER_SHEET = 32;
const catalog = createCatalog(BUILT_IN_CATALOG);

const CONNECTOR_ENTRIES = catalog.connectors.all.flatMap((connector) =>
  connector.genders.map((gender) => ({
    caption: describeConnector(connector, gender),
    side: getConnectorDrawing(connector.artKey, gender, 'side'),
    face: getConnectorDrawing(connector.artKey, gender, 'face'),
  })),
);

const END_ENTRIES = [
  {},
  ...[1, 2, 3, 4, 5, 24].map((count) => ({
    kind: 'ferrule',
    ferruleAwg: 22,
    ferruleConductors: count,
  })),
  { connectorId: 'euroblock-3.81-3', gender: 'f', ferruleAwg: 22, ferruleConductors: 3 },
  { connectorId: 'speakon-nl4', ferruleAwg: 12, ferruleConductors: 2 },
  { connectorId: 'rca', gender: 'm', connectorCount: 2 },
  { connectorId: 'jack-6.35-ts', gender: 'm', connectorCount: 2 },
  { connectorId: 'xlr-3', gender: 'm', connectorCount: 2 },
  { connectorId: 'xlr-3', gender: 'f', connectorCount: 8 },
  { connectorId: 'xlr-3-panel', gender: 'f', connectorCount: 16 },
  { connectorId: 'euroblock-3.5-3', gender: 'f', connectorCount: 2 },
]
  .map((fields) => ({ ...BLANK_END, ...fields }))
  .map((end) => ({
    caption: describeEnd(end, catalog),
    side: getEndDrawing(end, catalog, 'side'),
    face: getEndDrawing(end, catalog, 'face'),
  }));

const ENTRIES = [...CONNECTOR_ENTRIES, ...END_ENTRIES];

async function captureSheet(page, name, entries, { scale, columnCount, colors }) {
  const symbols = entries.flatMap(({ side, face }) => [side, face]).map(renderSvgSymbol);
  const figures = entries.map(({ caption, side, face }) => {
    const art = [face, side].map((drawing) => renderSvgUse(drawing, drawing.width * scale));
    return `<figure>${art.join(' ')}<figcaption>${caption}</figcaption></figure>`;
  });
  await page.setViewportSize({ width: 1400, height: 400 });
  await page.setContent(`
    <style>
      body { display: grid; grid-template-columns: repeat(${columnCount}, 1fr); gap: 8px;
        background: ${colors.card}; color: ${colors.ink}; font: 11px sans-serif; }
      figure { margin: 0; text-align: center; }
    </style>
    <svg style="display: none">${symbols.join('')}</svg>${figures.join('')}`);
  await page.screenshot({ path: `screens/connector-art-${name}.png`, fullPage: true });
}

test('connector art, enlarged', async ({ page }) => {
  for (const [index, entries] of chunk(ENTRIES, ENTRIES_PER_SHEET).entries()) {
    await captureSheet(page, index + 1, entries, {
      scale: 2.3,
      columnCount: 4,
      colors: COLOR_SCHEMES.light,
    });
  }
});

test('connector art, at row size', async ({ page }) => {
  const layout = { scale: 0.85, columnCount: 10 };
  await captureSheet(page, 'end-a', ENTRIES, { ...layout, colors: COLOR_SCHEMES.light });
  const mirroredEntries = ENTRIES.map((entry) => ({ ...entry, side: mirrorDrawing(entry.side) }));
  await captureSheet(page, 'end-b', mirroredEntries, { ...layout, colors: COLOR_SCHEMES.dark });
});
