import { groupBy } from 'es-toolkit';
import { getConnectorDrawing } from '@/lib/art';
import { ART_DEFINITIONS } from '@/lib/art/families';
import { parsePath } from '@/lib/art/path';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';

const ART_KEYS = [...ART_DEFINITIONS.keys()];

const { connectors, connectorFamilies } = BUILT_IN_CATALOG;

const listBuiltInDrawings = (view) =>
  connectors.flatMap(({ artKey, genders }) =>
    genders.map((gender) => getConnectorDrawing(artKey, gender, view)),
  );
const serializeInk = (drawing) => JSON.stringify(drawing.inkPaths);
const listKeys = (drawings) => drawings.map(({ key }) => key);

function countFilledShapes(artKey, gender, view) {
  const solid = getConnectorDrawing(artKey, gender, view).inkPaths.find((path) => path.isFilled);
  return solid ? solid.data.split('M').length - 1 : 0;
}

test('every built-in connector and family has its own art, not the fallback', () => {
  const artKeys = [...connectors, ...connectorFamilies].map(({ artKey }) => artKey);
  expect(artKeys.filter((artKey) => !ART_KEYS.includes(artKey))).toEqual([]);
});

test('every art key belongs to a built-in connector', () => {
  expect(ART_KEYS.filter((key) => !connectors.some(({ artKey }) => artKey === key))).toEqual([]);
});

test('no two connectors or genders share a side view', () => {
  const groups = Object.values(groupBy(listBuiltInDrawings('side'), serializeInk));
  expect(groups.filter((group) => group.length > 1).map(listKeys)).toEqual([]);
});

test('the faces of two genders differ', () => {
  const identical = connectors.filter(
    ({ artKey, genders }) =>
      genders.length > 1 &&
      serializeInk(getConnectorDrawing(artKey, 'm', 'face')) ===
        serializeInk(getConnectorDrawing(artKey, 'f', 'face')),
  );
  expect(identical.map(({ id }) => id)).toEqual([]);
});

test.each(['side', 'face'])('every %s view stays inside its box, in either gender', (view) => {
  // An own connector can pair any art key with any gender.
  const drawings = ART_KEYS.flatMap((artKey) =>
    ['m', 'f'].map((gender) => getConnectorDrawing(artKey, gender, view)),
  );
  const isInsideBox = ({ inkPaths, width, height }) =>
    inkPaths
      .flatMap(({ data }) => parsePath(data))
      .flatMap(({ points }) => points.slice(-1))
      .every(([x, y]) => x >= 0.5 && x <= width && y >= 0.5 && y <= height - 0.5);
  expect(listKeys(drawings.filter((drawing) => !isInsideBox(drawing)))).toEqual([]);
});

test('every side view can show a jacket colour and a collar', () => {
  const incomplete = listBuiltInDrawings('side').filter(
    (drawing) => !drawing.jacketPath || !drawing.collarPath,
  );
  expect(listKeys(incomplete)).toEqual([]);
});

describe.each([
  ['xlr-3', 3],
  ['xlr-4', 4],
  ['xlr-5', 5],
  ['xlr-6', 6],
  ['xlr-7', 7],
  ['mini-xlr-4', 4],
  ['euroblock-3.5-12', 12],
  ['de-9', 9],
  ['da-15', 15],
  ['hd-15', 15],
  ['db-25', 25],
  ['din-5', 5],
  ['mini-din-8', 8],
  ['edac-38', 38],
  ['edac-56', 56],
  ['edac-90', 90],
  ['nema-5-15', 3],
  ['bs-1363', 3],
])('the face of %s', (artKey, pinCount) => {
  test(`has ${pinCount} filled pins on the male`, () => {
    expect(countFilledShapes(artKey, 'm', 'face')).toBe(pinCount);
  });

  test('has only open sockets on the female', () => {
    expect(countFilledShapes(artKey, 'f', 'face')).toBe(0);
  });
});

test('RP-SMA has its centre pin in the female', () => {
  expect(['m', 'f'].map((gender) => countFilledShapes('rp-sma', gender, 'face'))).toEqual([0, 1]);
});

test.each([
  ['jack-6.35-ts', 1],
  ['jack-6.35-trs', 2],
  ['jack-6.35-trs-right-angle', 2],
  ['jack-3.5-trrs', 3],
])('%s has %i insulating bands', (artKey, bandCount) => {
  expect(countFilledShapes(artKey, 'm', 'side')).toBe(bandCount);
});
