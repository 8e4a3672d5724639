// Decides what the survey can say about the length of a cable between two rooms.
import { compact, maxBy, uniq } from 'es-toolkit';
import type { ProjectData, Row } from '@/lib/db/tables';
import type { Room } from '@/lib/rooms/rooms';
import { createAnswerReader } from './answers';
import type { EstimateRoom, Leg, RoomGeometry } from './estimate';
import { SIZE_QUESTION_IDS } from './roomSize';

export const ESTIMATE_TABLES = [
  'rooms',
  'surveyAnswers',
  'measuredRoutes',
  'rackSettings',
] as const;

type EstimateTables = Pick<ProjectData, (typeof ESTIMATE_TABLES)[number]>;

export type MeasuredRoute = Row<'measuredRoutes'>;
export type RoomPair = Pick<MeasuredRoute, 'fromRoomId' | 'toRoomId'>;

export interface EstimateBasis {
  /** The rooms that the cable crosses. With no `route`, both ends are in the only one. */
  rooms: readonly EstimateRoom[];
  route: Pick<MeasuredRoute, 'name' | 'length'> | null;
  /** Set when the cable names no room, so that choosing this basis also chooses one. */
  chosenRoomId?: string;
}

const ROUTE_LEVELS: Record<string, RoomGeometry['routeLevel']> = {
  ceiling: 'high',
  surface_high: 'high',
  floor: 'low',
  surface_low: 'low',
};

function listRoomIds({ fromRoomId, toRoomId }: RoomPair): string[] {
  return uniq(compact([fromRoomId, toRoomId]));
}

/** Lists the routes that join the same rooms as `pair`, in either direction. */
export function listMatchingRoutes(
  routes: readonly MeasuredRoute[],
  pair: RoomPair,
): MeasuredRoute[] {
  const toKey = (rooms: RoomPair): string => listRoomIds(rooms).sort().join();
  const pairKey = toKey(pair);
  return pairKey === '' ? [] : routes.filter((route) => toKey(route) === pairKey);
}

function readEstimateRoom(tables: EstimateTables, room: Room): EstimateRoom | null {
  const answers = createAnswerReader(tables.surveyAnswers, room.id);
  const [length, width, height] = SIZE_QUESTION_IDS.map((questionId) =>
    answers.getNumber(questionId),
  );
  if (!length || !width || !height) return null;
  const routeLevel = ROUTE_LEVELS[answers.getKey('access.cable_route') ?? ''] ?? null;
  return { name: room.name, geometry: { length, width, height, routeLevel } };
}

/** Gives null unless every room has its three dimensions: a partial estimate would be too short. */
function createBasis(
  tables: EstimateTables,
  rooms: readonly Room[],
  route: EstimateBasis['route'],
): EstimateBasis | null {
  const sizedRooms = compact(rooms.map((room) => readEstimateRoom(tables, room)));
  return rooms.length > 0 && sizedRooms.length === rooms.length
    ? { rooms: sizedRooms, route }
    : null;
}

/** A room's own route to the rack runs all the way to it, so the rack's room adds nothing. */
function findRackRouteBasis(tables: EstimateTables, rooms: readonly Room[]): EstimateBasis | null {
  const rackRoomId = tables.rackSettings[0]?.roomId;
  const remoteRoom = rooms.find((room) => room.id !== rackRoomId);
  if (!remoteRoom || !rooms.some((room) => room.id === rackRoomId)) return null;
  const length = createAnswerReader(tables.surveyAnswers, remoteRoom.id).getNumber(
    'access.route_to_rack',
  );
  return length === null
    ? null
    : createBasis(tables, [remoteRoom], { name: `${remoteRoom.name} to the rack`, length });
}

function findEstimateBasis(tables: EstimateTables, pair: RoomPair): EstimateBasis | null {
  const rooms = compact(
    listRoomIds(pair).map((roomId) => tables.rooms.find((room) => room.id === roomId)),
  );
  if (rooms.length < 2) return createBasis(tables, rooms, null);

  const route = maxBy(listMatchingRoutes(tables.measuredRoutes, pair), ({ length }) => length);
  if (!route) return findRackRouteBasis(tables, rooms);
  // An unsurveyed place, such as "Rack", is a point at which the route ends.
  return createBasis(
    tables,
    rooms.filter((room) => room.surveyed),
    route,
  );
}

/** A cable that names no room can be estimated within any room that has its size. */
export function listEstimateBases(tables: EstimateTables, pair: RoomPair): EstimateBasis[] {
  if (listRoomIds(pair).length > 0) return compact([findEstimateBasis(tables, pair)]);
  const surveyedRooms = tables.rooms.filter((room) => room.surveyed);
  return surveyedRooms.flatMap((room) => {
    const basis = createBasis(tables, [room], null);
    return basis ? { ...basis, chosenRoomId: room.id } : [];
  });
}

/** Starts from the commonest run: a floor rack to the ceiling at mid-room. */
export function createDefaultLegs({ rooms, route }: EstimateBasis): Leg[] {
  return rooms.map((room, index) => {
    const onlyEnd = index === rooms.length - 1 ? 'ceiling' : 'floor';
    return { ...room, span: 'middle', endHeights: route ? [onlyEnd] : ['floor', 'ceiling'] };
  });
}
