import { compact, groupBy, partition } from 'es-toolkit';
import type { RowSets } from '@/lib/db/tables';
import { findRoomName } from '@/lib/rooms/rooms';
import type { Room } from '@/lib/rooms/rooms';
import { readRackLimits } from '@/lib/survey/rackLimits';
import { formatCurrent, toMilliamps } from './current';
import type { Gear } from './gear';
import { BREAKER_AMPS_LIMITS } from './limits';
import { getRackSettings } from './rackSettings';
import type { RackSettings } from './rackSettings';
import { summarizeRack } from './rackSummary';
import type { RackSummary } from './rackSummary';
import { listPowerWarnings, listRoomWarnings } from './rackWarnings';
import type { RackRoom, RackWarning } from './rackWarnings';

export const RACK_PLAN_TABLES = ['gear', 'rackSettings', 'rooms', 'surveyAnswers'] as const;

/** The surveyed supply's rating, where it differs from the rating that the plan uses. */
interface RatingOffer {
  /** Milliamps. */
  rating: number;
  /** The plan assumes more current than the supply gives. */
  isLower: boolean;
  message: string;
}

export interface RackPlan {
  /** From the top of the rack to the bottom. */
  mountedGear: Gear[];
  zeroRuGear: Gear[];
  settings: RackSettings;
  roomName: string | undefined;
  summary: RackSummary;
  warnings: RackWarning[];
  ratingOffer: RatingOffer | null;
  /** While the rack has no room: the only room whose survey describes a rack position. */
  suggestedRoom: Room | undefined;
}

function findRatingOffer(room: RackRoom, { circuitCapacityA }: RackSettings): RatingOffer | null {
  // Infinity when the survey has neither rating, which the range check then rejects.
  const rating = Math.min(...compact([room.breakerMilliamps, room.outletMilliamps]));
  const { min, max } = BREAKER_AMPS_LIMITS;
  const isValid = rating >= toMilliamps(min) && rating <= toMilliamps(max);
  if (!isValid || rating === circuitCapacityA) return null;
  const isLower = rating < circuitCapacityA;
  // An outlet alone cannot justify a higher rating, because its breaker may be smaller.
  if (!isLower && !room.breakerMilliamps) return null;
  const limitingPart = rating === room.breakerMilliamps ? 'breaker' : 'outlet';
  return {
    rating,
    isLower,
    message:
      `The survey rates the ${limitingPart} for ${room.name} at ${formatCurrent(rating)}. ` +
      `This plan uses ${formatCurrent(circuitCapacityA)}.`,
  };
}

function findSuggestedRoom({
  rooms,
  surveyAnswers,
}: RowSets<'rooms' | 'surveyAnswers'>): Room | undefined {
  const answersByRoomId = groupBy(surveyAnswers, ({ roomId }) => roomId ?? '');
  const rackRooms = rooms.filter(({ id }) =>
    Object.values(readRackLimits(answersByRoomId[id] ?? [], id)).some((limit) => limit !== null),
  );
  return rackRooms.length === 1 ? rackRooms[0] : undefined;
}

/** Works out everything that the Rack Plan screen and its report section show. */
export function buildRackPlan(tables: RowSets<(typeof RACK_PLAN_TABLES)[number]>): RackPlan {
  const { gear, rooms, surveyAnswers } = tables;
  const settings = getRackSettings(tables);
  const summary = summarizeRack(gear, settings);
  const [mountedGear, zeroRuGear] = partition(gear, (item) => item.ru > 0);
  const roomName = findRoomName(rooms, settings.roomId);
  const room = roomName
    ? { ...readRackLimits(surveyAnswers, settings.roomId), name: roomName }
    : null;
  const roomWarnings = room ? listRoomWarnings(gear, summary, room) : [];
  return {
    mountedGear,
    zeroRuGear,
    settings,
    roomName,
    summary,
    warnings: [...listPowerWarnings(summary.power), ...roomWarnings],
    ratingOffer: room && findRatingOffer(room, settings),
    suggestedRoom: room ? undefined : findSuggestedRoom(tables),
  };
}
