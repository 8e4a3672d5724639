import { range } from 'es-toolkit';
import type { JobBuilder } from '../jobBuilder';
import type { SectionSamples } from '../sectionSamples';

function addSurveyedRooms(job: JobBuilder, names: readonly string[]): void {
  names.forEach((name, sortOrder) =>
    job.addRow('rooms', { name, sortOrder, surveyed: true, copyConfirmed: true }),
  );
}

export const roomSamples: SectionSamples = {
  church: (job) => addSurveyedRooms(job, ['Main hall', 'Lobby']),
  meetingRooms: (job) => addSurveyedRooms(job, ['Boardroom', 'Huddle 1', 'Huddle 2', 'Huddle 3']),
  schoolHall: (job) => addSurveyedRooms(job, ['Hall']),
  generate(job, { cableRowCount }) {
    const roomCount = Math.max(2, cableRowCount / 100);
    addSurveyedRooms(
      job,
      range(roomCount).map((index) => `Room ${101 + index}`),
    );
  },
};
