import { addChurchCables } from '../cables/churchCables';
import { generateCables } from '../cables/generateCables';
import { addMeetingRoomCables } from '../cables/meetingRoomCables';
import type { SectionSamples } from '../sectionSamples';

export const cableSamples: SectionSamples = {
  church: addChurchCables,
  meetingRooms: addMeetingRoomCables,
  generate: generateCables,
};
