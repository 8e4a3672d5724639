// Checks on the run as a whole: its length, its route and its label.
import { formatLabel } from '@/lib/cables/labels';
import { isAnalogueAudio } from '@/lib/catalog/cableKinds';
import { describeRunLimit, exceedsRunLimit } from '@/lib/catalog/runLimit';
import { toMicrometres } from '@/lib/units/length';
import type { CableCheck, CableFacts, EndFacts } from './rule';

const CATEGORY_CHANNEL_LIMIT = toMicrometres(100, 'm');
const CATEGORY_LINK_LIMIT = toMicrometres(90, 'm');
const RS_232_LIMIT = toMicrometres(50, 'ft');
const UNBALANCED_LIMIT = toMicrometres(6, 'm');

function checkLength({ cable }: CableFacts, limit: number, consequence: string): string | null {
  if (cable.lengthEach === null || !exceedsRunLimit(cable.lengthEach, limit)) return null;
  return `Over ${describeRunLimit(limit)}, ${consequence}`;
}

function isUnbalancedEnd({ connector, rootFamilyId }: EndFacts): boolean {
  return rootFamilyId === 'rca' || (rootFamilyId === 'jack' && connector?.contactCount === 2);
}

export const checkCategoryChannelLength: CableCheck = (facts) => {
  if (facts.cableType?.id !== 'category') return null;
  return checkLength(facts, CATEGORY_CHANNEL_LIMIT, 'too long for Ethernet or HDBaseT');
};

export const checkCategoryLinkLength: CableCheck = (facts) => {
  if (facts.cableType?.id !== 'category' || checkCategoryChannelLength(facts)) return null;
  return checkLength(facts, CATEGORY_LINK_LIMIT, 'which leaves little for patch cords');
};

export const checkRunLength: CableCheck = (facts) => {
  const { spec } = facts;
  if (!spec?.maxRunLength) return null;
  const signal = spec.builtIn && spec.cableTypeId === 'video-coax' ? '3G-SDI on ' : '';
  return checkLength(facts, spec.maxRunLength, `long for ${signal}${spec.name}`);
};

export const checkRs232Length: CableCheck = (facts) => {
  const hasSerialEnd = [facts.endA, facts.endB].some((end) => end.connector?.id === 'de-9');
  // DE-9 on 120 Ω cable is RS-422 or RS-485, which run much further.
  if (!hasSerialEnd || facts.cableType?.id === 'dmx') return null;
  return checkLength(facts, RS_232_LIMIT, 'long for RS-232');
};

export const checkUnbalancedLength: CableCheck = (facts) => {
  const { spec, endA, endB } = facts;
  if (!spec || !isAnalogueAudio(spec)) return null;
  const isUnbalanced = spec.id === 'line-stereo' || [endA, endB].some(isUnbalancedEnd);
  return isUnbalanced ? checkLength(facts, UNBALANCED_LIMIT, 'long for unbalanced audio') : null;
};

/** An unknown rating also warns here, because the void requires a cable that is known to be rated. */
export const checkPlenumRating: CableCheck = ({ spec, isPlenumRequired }) => {
  if (!spec || !isPlenumRequired || spec.isPlenum) return null;
  const rating = spec.isPlenum === null ? 'may not be' : 'is not';
  return `This void needs plenum-rated cable, and ${spec.name} ${rating}`;
};

export const checkLabel: CableCheck = ({ cable, isLabelRepeated }) =>
  isLabelRepeated ? `${formatLabel(cable)} repeats another cable’s label` : null;
