// Checks that a connector belongs with the cable and with the connector at the other end.
import { sumBy } from 'es-toolkit';
import { ANALOGUE_AUDIO_TYPE_IDS } from '@/lib/catalog/cableKinds';
import type { CableCheck, EndCheck, EndFacts } from './rule';

const AUDIO_PAIR_TYPE_IDS = [...ANALOGUE_AUDIO_TYPE_IDS, 'aes3'];

/** The cable types that each connector family suits. A family not listed suits any copper cable. */
const CABLE_TYPE_IDS_BY_FAMILY: Record<string, readonly string[]> = {
  xlr: [...AUDIO_PAIR_TYPE_IDS, 'dmx', 'speaker', 'category', 'control'],
  jack: [...AUDIO_PAIR_TYPE_IDS, 'dmx', 'speaker', 'video-coax', 'category', 'control'],
  rca: [...AUDIO_PAIR_TYPE_IDS, 'speaker', 'video-coax', 'control'],
  speaker: ['speaker', 'control', 'mains'],
  coax: ['video-coax', 'rf-coax'],
  network: ['category', 'aes3', 'dmx', 'control'],
  display: ['display', 'usb'],
  usb: ['usb', 'display', 'control'],
  fibre: ['fibre'],
};

/** The grey powerCON plugs into an outlet, as a male mains plug does. */
function isMainsSupplyEnd({ connector, gender }: EndFacts): boolean {
  return Boolean(connector?.isMains) && (gender === 'm' || connector?.id === 'powercon-grey');
}

export const checkLiveMainsPlug: CableCheck = ({ endA, endB }) => {
  const plugCount = sumBy([endA, endB].filter(isMainsSupplyEnd), (end) => end.connectorCount);
  return plugCount > 1 ? 'More than one mains plug: the free one would be live' : null;
};

export const checkMainsToSignal: CableCheck = ({ endA, endB }) => {
  const mainsEnd = [endA, endB].find((end) => end.connector?.isMains);
  const { connector, rootFamilyId } = mainsEnd === endA ? endB : endA;
  if (!mainsEnd || !connector || connector.isMains || rootFamilyId === 'wire-end') return null;
  return `Mains joined to ${connector.name}, which is not a mains connector`;
};

export const checkMainsCable: EndCheck = ({ connector }, { cableType }) => {
  if (!connector?.isMains || !cableType?.builtIn || cableType.id === 'mains') return null;
  return `Mains connector on ${cableType.name} cable`;
};

export const checkConnectorSuitability: EndCheck = ({ connector, rootFamilyId }, { cableType }) => {
  if (!connector || !rootFamilyId || !cableType?.builtIn) return null;
  const isCopperOnFibre =
    cableType.id === 'fibre' && connector.builtIn && rootFamilyId !== 'wire-end';
  const isSuitable =
    CABLE_TYPE_IDS_BY_FAMILY[rootFamilyId]?.includes(cableType.id) ?? !isCopperOnFibre;
  return isSuitable ? null : `${connector.name} does not suit ${cableType.name} cable`;
};

export const checkImpedance: EndCheck = ({ connector }, { spec }) => {
  if (!connector?.impedanceOhms || !spec?.impedanceOhms) return null;
  if (connector.impedanceOhms === spec.impedanceOhms) return null;
  return `${connector.impedanceOhms} Ω on ${spec.impedanceOhms} Ω cable`;
};

function isFullSizeXlr({ connector, rootFamilyId }: EndFacts): boolean {
  return rootFamilyId === 'xlr' && connector?.familyId !== 'xlr-mini';
}

/** A cable does not record its signal, so a five-pole XLR is the only evidence of DMX. */
export const checkDmxOnMicrophoneCable: EndCheck = (end, { cableType }) => {
  const isXlr5 = isFullSizeXlr(end) && end.connector?.contactCount === 5;
  if (!isXlr5 || cableType?.id !== 'microphone') return null;
  return 'XLR 5 on mic cable, which has the wrong impedance for DMX';
};

export const checkXlrGenders: CableCheck = ({ endA, endB }) => {
  if (endA.gender === 'none' || endA.gender !== endB.gender) return null;
  const areCableEnds = [endA, endB].every((end) => isFullSizeXlr(end) && !end.connector?.isPanel);
  return areCableEnds ? `XLR ${endA.gender === 'm' ? 'male' : 'female'} at both ends` : null;
};
