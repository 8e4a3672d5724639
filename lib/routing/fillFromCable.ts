import type { CableRun } from '@/lib/cables/cable';
import { ANALOGUE_AUDIO_TYPE_IDS } from '@/lib/catalog/cableKinds';
import type { Catalog } from '@/lib/catalog/catalog';
import { findRoomName } from '@/lib/rooms/rooms';
import type { Room } from '@/lib/rooms/rooms';
import type { Signal } from './signals';

interface RouteFields {
  source: string;
  destination: string;
  signal: Signal | null;
}

/** Omits the cable types that carry several signals, such as Category and Display. */
const SIGNALS_BY_CABLE_TYPE_ID: Record<string, Signal> = {
  ...Object.fromEntries(ANALOGUE_AUDIO_TYPE_IDS.map((id) => [id, 'analog'])),
  aes3: 'AES',
  dmx: 'DMX',
  speaker: 'speaker',
  'video-coax': 'SDI',
  'rf-coax': 'RF',
  fibre: 'fibre',
  usb: 'USB',
  control: 'control',
};

/** Fills a route's blank fields from its linked cable. Fields that have a value are kept. */
export function fillFromCable(
  { source, destination, signal }: RouteFields,
  cable: CableRun,
  { rooms, catalog }: { rooms: readonly Room[]; catalog: Catalog },
): RouteFields {
  const { cableTypeId } = catalog.cableSpecs.getById(cable.cableSpecId);
  // "Rack to Rack" names neither device.
  const getRoomName = (roomId: string | null): string =>
    cable.fromRoomId === cable.toRoomId ? '' : (findRoomName(rooms, roomId) ?? '');
  return {
    source: source || getRoomName(cable.fromRoomId),
    destination: destination || getRoomName(cable.toRoomId),
    signal: signal ?? SIGNALS_BY_CABLE_TYPE_ID[cableTypeId] ?? null,
  };
}
