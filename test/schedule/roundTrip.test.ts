import { array, assert, asyncProperty, constantFrom } from 'fast-check';
import { parse } from 'papaparse';
import { BLANK_END, DESIGN_DEFAULTS } from '@/lib/cables/cable';
import { formatSchedule } from '@/lib/schedule/formatSchedule';
import { createContext } from '../cableEditor/fixtures';
import { convertFeet } from '../totals/fixtures';
import {
  arbitraryDesign,
  AWKWARD_TEXTS,
  awkwardCatalog as catalog,
  connectorChoices,
  rooms,
} from './arbitraryCables';
import { createEnd, planText } from './fixtures';

const DESIGN = {
  ...DESIGN_DEFAULTS,
  label: 'MIC-01',
  cableSpecId: 'belden-9451',
  quantity: 2,
  lengthEach: convertFeet(12.5),
  endA: createEnd('xlr-3', 'f'),
  endB: createEnd('xlr-3', 'm'),
};

const arbitraryDesigns = array(arbitraryDesign, { minLength: 1 });
const findRoomId = (name) => rooms.find((room) => room.name === name)?.id ?? null;
const formatDesigns = (designs, unit = 'ft') => formatSchedule(designs, { catalog, rooms, unit });

async function expectRoundTrip(designs, savedUnit = 'ft', importedUnit = savedUnit) {
  const context = { ...createContext({ unit: importedUnit }), catalog };
  const plan = await planText(await formatDesigns(designs, savedUnit), { context });
  expect([plan.questions, plan.skippedRows]).toEqual([[], []]);
  const importedDesigns = plan.cables.map(({ design, fromName, toName }) => ({
    ...design,
    fromRoomId: findRoomId(fromName),
    toRoomId: findRoomId(toName),
  }));
  expect(importedDesigns).toEqual(designs);
}

describe('saving then importing keeps', () => {
  test('any cables, from either unit into either unit', async () => {
    const unit = constantFrom('ft', 'm');
    await assert(asyncProperty(arbitraryDesigns, unit, unit, expectRoundTrip));
  });

  test('every cable of the catalogue', async () => {
    await expectRoundTrip(catalog.cableSpecs.all.map(({ id }) => ({ ...DESIGN, cableSpecId: id })));
  });

  test('every connector of the catalogue in every gender', async () => {
    await expectRoundTrip(
      connectorChoices.map((choice) => ({
        ...DESIGN,
        endA: { ...BLANK_END, ...choice },
        endB: { ...BLANK_END, ...choice, connectorCount: 2, ferruleAwg: 22, ferruleConductors: 2 },
      })),
    );
  });

  test.each([true, false])(
    'every awkward label with numberEachPiece: %s',
    async (numberEachPiece) => {
      await expectRoundTrip(
        AWKWARD_TEXTS.flatMap((label) =>
          [1, 2, 3].map((quantity) => ({ ...DESIGN, label, quantity, numberEachPiece })),
        ),
      );
    },
  );
});

test('no saved cell starts a formula', async () => {
  await assert(
    asyncProperty(arbitraryDesigns, async (designs) => {
      const cells = parse(await formatDesigns(designs), { delimiter: ',' }).data.flat();
      expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([]);
    }),
  );
});

test.each(['007', '1-2', '1E5', 'DEC-01'])('the label %s is saved as text', async (label) => {
  expect(await formatDesigns([{ ...DESIGN, label }])).toContain(`\r\n'${label},`);
});

test('a saved schedule has a byte-order mark, and the wording of the screens', async () => {
  expect((await formatDesigns([DESIGN])).split('\r\n')).toEqual([
    '\uFEFFLabel,Cable,Quantity,Length (ft),End A,Heatshrink A,End B,Heatshrink B,Jacket,Collar,From,To,Note,Bought,Estimated,Through a void,Number each piece,Accepted warnings',
    'MIC-01,Line · Belden 9451,2,12.5,XLR 3 female,,XLR 3 male,,Black,,,,,no,no,no,no,',
    '',
  ]);
});
