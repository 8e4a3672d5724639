import type { z } from 'zod';
import { createIntegerRule, createNumberField } from '@/lib/forms/fields';
import { toNameKey } from '@/lib/text/search';
import { roomRules } from './recordRules';
import { findRoomByName } from './rooms';
import type { Room } from './rooms';
import { listSeriesNames, MAX_SERIES_LENGTH, parseRoomSeries } from './roomSeries';

export function createRenameSchema(
  rooms: readonly Room[],
  roomId: string,
): z.ZodType<{ name: string }, { name: string }> {
  const otherRooms = rooms.filter((room) => room.id !== roomId);
  return roomRules.refine(({ name }) => !findRoomByName(otherRooms, name), {
    path: ['name'],
    message: 'Another room or place has this name.',
  });
}

/** Gives the names to add to the survey. A series continues past the numbers that it already has. */
export function createAddRoomsSchema(
  rooms: readonly Room[],
): z.ZodType<{ names: string[] }, { name: string; count: string }> {
  const surveyedKeys = new Set(
    rooms.filter((room) => room.surveyed).map((room) => toNameKey(room.name)),
  );
  const isNew = (name: string): boolean => !surveyedKeys.has(toNameKey(name));

  function listNewNames(name: string, count: number): string[] {
    const typedSeries = parseRoomSeries(name);
    if (typedSeries) return typedSeries.filter(isNew);
    if (count === 1) return [name].filter(isNew);
    return listSeriesNames(name, count + surveyedKeys.size)
      .filter(isNew)
      .slice(0, count);
  }

  return roomRules
    .extend({ count: createNumberField(createIntegerRule(1, MAX_SERIES_LENGTH), '6') })
    .transform(({ name, count }) => ({ names: listNewNames(name, count) }))
    .refine(({ names }) => names.length > 0, {
      path: ['name'],
      message: 'The survey already has this room.',
    });
}
