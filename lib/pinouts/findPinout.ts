// A cable does not record its signal, so a pinout is chosen only where the connector, the cable type
// and the far end leave one standard. Anything else gets none.
import { compact, uniq } from 'es-toolkit';
import type { CableDesign, CableEnd, EndKey } from '@/lib/cables/cable';
import { isAnalogueAudio, isStarQuad } from '@/lib/catalog/cableKinds';
import type { CableSpec, Catalog } from '@/lib/catalog/catalog';
import { getCableVersionId } from '@/lib/catalog/mates';
import { PINOUTS } from './pinouts';
import type { Pinout } from './pinouts';

type WiredCable = Pick<CableDesign, 'cableSpecId' | 'endA' | 'endB'>;

const TS_IDS = ['jack-6.35-ts', 'jack-6.35-ts-right-angle', 'jack-3.5-ts'];
// The locking mini jack is left out: it serves radio packs, whose makers wire it differently.
const MINI_TRS_ID = 'jack-3.5-trs';
const FULL_TRS_IDS = [
  'jack-6.35-trs',
  'jack-6.35-trs-right-angle',
  'jack-bantam',
  'jack-longframe',
];
const RJ45_IDS = ['rj45', 'rj45-shielded', 'rj45-field', 'rj45-keystone', 'ethercon'];

/** The pinouts that the cable type and the connector decide alone. */
const PINOUTS_BY_CABLE_TYPE: Record<string, Record<string, Pinout>> = {
  multipair: { 'db-25': PINOUTS.aes59Analogue },
  aes3: { 'xlr-3': PINOUTS.xlrAes3 },
  dmx: { 'xlr-3': PINOUTS.xlr3Dmx, 'xlr-5': PINOUTS.xlr5Dmx },
  control: { 'de-9': PINOUTS.rs232 },
  speaker: {
    euroblock: PINOUTS.euroblockSpeaker,
    'speakon-nl2': PINOUTS.nl2,
    'speakon-nl4': PINOUTS.nl4,
    'speakon-nlt4-inline': PINOUTS.nl4,
  },
};

/** Returns one key for the connectors that are wired alike, such as a plug and its panel version. */
function getWiringKey({ kind, connectorId }: CableEnd): string {
  if (kind === 'ferrule' || connectorId === null) return 'ferrule';
  return connectorId.startsWith('euroblock-') ? 'euroblock' : getCableVersionId(connectorId);
}

function findTrsPinout(end: CableEnd, farEnd: CableEnd, spec: CableSpec): Pinout | undefined {
  const [key, farKey] = [getWiringKey(end), getWiringKey(farEnd)];
  const isMini = key === MINI_TRS_ID;
  const isFarTrs = [MINI_TRS_ID, ...FULL_TRS_IDS].includes(farKey);
  const isSplit =
    farEnd.connectorCount === end.connectorCount * 2 &&
    ['rca', 'xlr-3', ...TS_IDS].includes(farKey);
  if (isSplit && isMini) return PINOUTS.trsStereo;
  // One large TRS to two XLRs may equally be a balanced splitter.
  if (isSplit) return farKey === 'xlr-3' ? undefined : PINOUTS.trsSplit;
  const hasMiniEnd = isMini || farKey === MINI_TRS_ID;
  if (spec.id === 'line-stereo' || (isFarTrs && hasMiniEnd)) return PINOUTS.trsStereo;
  const isFarBalanced = isFarTrs || ['xlr-3', 'euroblock', 'ferrule', 'db-25'].includes(farKey);
  return !isMini && isFarBalanced ? PINOUTS.trsBalanced : undefined;
}

function findAnaloguePinout(end: CableEnd, farEnd: CableEnd, spec: CableSpec): Pinout | undefined {
  const key = getWiringKey(end);
  // XLR 3 to XLR 5 is usually a DMX adaptor, whatever the cable.
  if (key === 'xlr-3' && getWiringKey(farEnd) !== 'xlr-5') return PINOUTS.xlrAudio;
  if (key === 'euroblock' && spec.id !== 'line-stereo') return PINOUTS.euroblockAudio;
  if (key === 'rca') return PINOUTS.rca;
  if (TS_IDS.includes(key)) return PINOUTS.tsUnbalanced;
  const isTrs = key === MINI_TRS_ID || FULL_TRS_IDS.includes(key);
  return isTrs ? findTrsPinout(end, farEnd, spec) : undefined;
}

/** Finds the standard wiring of one end of a cable, if there is one. */
function findPinout(cable: WiredCable, endKey: EndKey, catalog: Catalog): Pinout | undefined {
  const spec = catalog.cableSpecs.getById(cable.cableSpecId);
  const [end, farEnd] = endKey === 'endA' ? [cable.endA, cable.endB] : [cable.endB, cable.endA];
  const [key, farKey] = [getWiringKey(end), getWiringKey(farEnd)];
  if (spec.cableTypeId === 'category' && RJ45_IDS.includes(key)) {
    // RJ45 to any other connector is a maker's own adaptor.
    return [...RJ45_IDS, 'unterminated'].includes(farKey) ? PINOUTS.t568 : undefined;
  }
  if (key === 'din-5') {
    const isMidi = spec.id === 'midi' || (farKey === 'din-5' && spec.conductors === 2);
    return isMidi ? PINOUTS.midi : undefined;
  }
  const pinout = PINOUTS_BY_CABLE_TYPE[spec.cableTypeId]?.[key];
  return pinout ?? (isAnalogueAudio(spec) ? findAnaloguePinout(end, farEnd, spec) : undefined);
}

/** Lists what the builder must know beyond the pinout of each end. */
function listInstructions(
  cable: WiredCable,
  endPinouts: readonly Pinout[],
  catalog: Catalog,
): Pinout[] {
  const hasPinout = (...pinouts: Pinout[]): boolean =>
    endPinouts.some((pinout) => pinouts.includes(pinout));
  const isSplit = cable.endA.connectorCount !== cable.endB.connectorCount;
  if (isSplit || !hasPinout(PINOUTS.xlrAudio, PINOUTS.trsBalanced)) return [];
  return compact([
    isStarQuad(catalog.cableSpecs.getById(cable.cableSpecId)) && PINOUTS.starQuad,
    hasPinout(PINOUTS.tsUnbalanced, PINOUTS.rca) && PINOUTS.balancedToUnbalanced,
  ]);
}

/** Lists each pinout that `cables` use once, in order of first use. */
export function listPinouts(cables: readonly WiredCable[], catalog: Catalog): Pinout[] {
  const pinouts = cables.flatMap((cable) => {
    const endPinouts = compact([
      findPinout(cable, 'endA', catalog),
      findPinout(cable, 'endB', catalog),
    ]);
    return [...endPinouts, ...listInstructions(cable, endPinouts, catalog)];
  });
  return uniq(pinouts);
}
