import { createAnswerReader } from './answers';
import type { Answer } from './answers';

const PLENUM_QUESTION_ID = 'hazards.plenum';
const RATING_QUESTION_ID = 'hazards.cable_fire_rating';

const RATING_NAMES: Record<string, string> = {
  plenum: 'Plenum (CMP, CL2P, CL3P)',
  riser: 'Riser (CMR, CL2R, CL3R)',
  lszh: 'Low smoke, zero halogen',
  euroclass: 'Euroclass',
};

export interface CableRating {
  /** The rooms whose ceiling or floor void carries room air. */
  plenumRoomIds: ReadonlySet<string>;
  isPlenumRequiredBySite: boolean;
  /** The fire rating that the site requires, in words and with the surveyor's note. */
  siteRequirement: string | null;
}

function listPlenumRoomIds(answers: readonly Answer[]): string[] {
  return answers
    .filter((answer) => answer.questionId === PLENUM_QUESTION_ID && answer.yes)
    .flatMap((answer) => answer.roomId ?? []);
}

export function readCableRating(answers: readonly Answer[]): CableRating {
  const site = createAnswerReader(answers, null);
  const ratingKey = site.getKey(RATING_QUESTION_ID);
  const ratingName = RATING_NAMES[ratingKey ?? ''] ?? null;
  const note = site.getNote(RATING_QUESTION_ID);
  return {
    plenumRoomIds: new Set(listPlenumRoomIds(answers)),
    isPlenumRequiredBySite: ratingKey === 'plenum',
    siteRequirement: ratingName && note ? `${ratingName}: ${note}` : ratingName,
  };
}

/** Whether a cable through the void of any of these rooms must be plenum-rated. */
export function requiresPlenumCable(
  rating: CableRating,
  roomIds: readonly (string | null)[],
): boolean {
  return (
    rating.isPlenumRequiredBySite ||
    roomIds.some((roomId) => roomId !== null && rating.plenumRoomIds.has(roomId))
  );
}
