import {
  array,
  boolean,
  constant,
  constantFrom,
  integer,
  oneof,
  option,
  record,
  string,
} from 'fast-check';
import { BLANK_END, NO_HEATSHRINK } from '@/lib/cables/cable';
import { COLLAR_COLOURS, HEATSHRINK_COLOURS, JACKET_COLOURS } from '@/lib/cables/colours';
import { HEATSHRINK_SIZES } from '@/lib/cables/heatshrink';
import { MAX_CABLE_LENGTH, MAX_HEATSHRINK_LENGTH } from '@/lib/cables/limits';
import { BUILT_IN_CATALOG } from '@/lib/catalog/builtIn';
import { createCatalog } from '@/lib/catalog/catalog';

export const AWKWARD_TEXTS = [
  ...['=A3', '+1', '-', '@x', "'=A3", "''+1", "'plain", '＝1', '=HYPERLINK("x")', '="007"'],
  ...['007', '1-2', '1E5', '1.000', 'DEC-01', 'None', 'n/a', 'Total', 'Label'],
  ...['A1…2', 'A1...3b', '=A1…2', 'a,b;c\td', '"quoted"', 'said, "no"', 'Bühne 🎤', '__proto__'],
];

const AWKWARD_NAMES = [
  ...AWKWARD_TEXTS,
  ...['XLR 3', 'XLR 3 male', 'xlr-3', 'RCA', '2 × RCA', '3 ferrules, 22 AWG', '???', '?'],
  ...[
    'RCA with 2 ferrules, 22 AWG',
    '[Mine · RCA male]',
    'Cat6',
    'Cat 6',
    'Own panel',
    'B · C',
    'C',
  ],
];

function createOwnRows(template, parentField, parentIds, variants = [{}]) {
  return parentIds.flatMap((parentId) =>
    variants.flatMap((variant, variantIndex) =>
      AWKWARD_NAMES.map((name, nameIndex) => ({
        ...template,
        ...variant,
        id: `own-${parentId}-${variantIndex}-${nameIndex}`,
        name,
        aliases: [],
        builtIn: false,
        [parentField]: parentId,
      })),
    ),
  );
}

const { cableTypes, cableSpecs, connectorFamilies, connectors } = BUILT_IN_CATALOG;
const createParent = (name) => ({ id: name, name, aliases: [], parentId: null, builtIn: false });

/** The built-in catalogue, plus own entries whose names collide with it and with each other. */
export const awkwardCatalog = createCatalog({
  cableTypes: [...cableTypes, ...['A', 'A · B', '=Own'].map(createParent)],
  cableSpecs: [
    ...cableSpecs,
    ...createOwnRows(cableSpecs[0], 'cableTypeId', ['category', 'A', 'A · B', '=Own']),
  ],
  connectorFamilies: [...connectorFamilies, createParent('Mine')],
  connectors: [
    ...connectors,
    ...createOwnRows(connectors[0], 'familyId', ['Mine'], [{}, { genders: ['none'] }]),
  ],
});

export const rooms = AWKWARD_TEXTS.map((name, index) => ({ id: `room-${index}`, name }));

export const connectorChoices = awkwardCatalog.connectors.all.flatMap(({ id, genders }) =>
  genders.map((gender) => ({ connectorId: id, gender })),
);

const mergeAll = (parts) => Object.assign({}, BLANK_END, ...Object.values(parts));
const countUpTo = (max) => oneof(integer({ min: 1, max: 3 }), integer({ min: 1, max }));
const lengthUpTo = (max) =>
  oneof(
    ...[1, 1000, 3175, 38_100].map((step) =>
      countUpTo(Math.floor(max / step)).map((stepCount) => stepCount * step),
    ),
  );

const text = oneof(
  constantFrom(...AWKWARD_TEXTS),
  string({ unit: 'grapheme' })
    .map((value) => value.trim())
    .filter(Boolean),
);
const ferrules = record({
  ferruleAwg: integer({ min: 10, max: 30 }),
  ferruleConductors: countUpTo(64),
});
const heatshrink = oneof(
  constant(NO_HEATSHRINK),
  record({
    hsEnabled: constant(true),
    hsLength: lengthUpTo(MAX_HEATSHRINK_LENGTH.in),
    hsUnit: constantFrom('in', 'mm'),
    hsSize: oneof(
      constantFrom(...HEATSHRINK_SIZES.map(({ name }) => name), 'red, cut 2 in'),
      constantFrom(...AWKWARD_TEXTS),
    ),
    hsColour: constantFrom(...HEATSHRINK_COLOURS),
  }),
);
const end = oneof(
  record({ kind: constant({ kind: 'ferrule' }), ferrules, heatshrink }),
  record({
    connector: constantFrom(...connectorChoices),
    count: record({ connectorCount: countUpTo(64) }),
    ferrules: option(ferrules, { freq: 2 }),
    heatshrink,
  }),
).map(mergeAll);
const roomId = option(constantFrom(...rooms.map(({ id }) => id)));

export const arbitraryDesign = record({
  label: text,
  cableSpecId: constantFrom(...awkwardCatalog.cableSpecs.all.map(({ id }) => id)),
  quantity: countUpTo(999),
  lengthEach: oneof(lengthUpTo(MAX_CABLE_LENGTH.m), lengthUpTo(4_000_000)),
  endA: end,
  endB: end,
  jacketColour: constantFrom(...JACKET_COLOURS),
  collar: option(constantFrom(...COLLAR_COLOURS, ...AWKWARD_TEXTS)),
  fromRoomId: roomId,
  toRoomId: roomId,
  note: option(array(text, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n'))),
  bought: boolean(),
  numberEachPiece: boolean(),
  estimated: boolean(),
  throughVoid: boolean(),
  acceptedWarnings: array(
    text.map((message) => `rule: ${message}`),
    { maxLength: 2 },
  ),
});
