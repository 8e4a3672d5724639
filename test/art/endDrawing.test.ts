import {
  getConnectorDrawing,
  getEndDrawing,
  mirrorDrawing,
  renderSvgSymbol,
  renderSvgUse,
} from '@/lib/art';
import { BLANK_END } from '@/lib/cables/cable';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import { createCatalog } from '@/lib/catalog/catalog';

const catalog = createCatalog(BUILT_IN_CATALOG);
const drawEnd = (fields) => getEndDrawing({ ...BLANK_END, ...fields }, catalog);

const RCA = { connectorId: 'rca', gender: 'm' };
const EUROBLOCK = { connectorId: 'euroblock-3.81-3', gender: 'f' };
const FERRULES = { ferruleAwg: 22, ferruleConductors: 3 };

const DISTINCT_DRAWINGS = [
  {},
  RCA,
  { ...RCA, connectorCount: 2 },
  { ...RCA, connectorCount: 3 },
  { ...RCA, connectorCount: 8 },
  EUROBLOCK,
  { ...EUROBLOCK, ...FERRULES },
  { ...EUROBLOCK, ...FERRULES, connectorCount: 2 },
  { connectorId: 'speakon-nl4' },
  { connectorId: 'speakon-nl4', ...FERRULES },
  ...Array.from({ length: 64 }, (_, index) => ({ kind: 'ferrule', ferruleConductors: index + 1 })),
]
  .map(drawEnd)
  .flatMap((drawing) => [drawing, mirrorDrawing(drawing)]);

test('different ends are drawn differently', () => {
  const inks = DISTINCT_DRAWINGS.map(({ inkPaths }) => JSON.stringify(inkPaths));
  expect(new Set(inks).size).toBe(DISTINCT_DRAWINGS.length);
});

test('different drawings have different keys', () => {
  expect(new Set(DISTINCT_DRAWINGS.map(({ key }) => key)).size).toBe(DISTINCT_DRAWINGS.length);
});

test('ends that differ only in heatshrink share one drawing', () => {
  expect(drawEnd({ ...RCA, hsEnabled: true, hsColour: 'Red' })).toBe(drawEnd(RCA));
});

test('a draft that names a deleted connector is drawn as unset', () => {
  expect(drawEnd({ connectorId: 'deleted' })).toBe(drawEnd({}));
});

test('an unknown art key does not reach the markup', () => {
  expect(renderSvgSymbol(getConnectorDrawing('"><b>', 'm'))).not.toContain('<b>');
});

test('a use element refers to the symbol of its drawing', () => {
  const drawing = drawEnd(EUROBLOCK);
  const [, symbolId] = renderSvgSymbol(drawing).match(/<symbol id="([^"]+)"/);
  expect(renderSvgUse(drawing, 84)).toContain(`href="#${symbolId}"`);
});
