import { range } from 'es-toolkit';
import { SUBJECT_LABELS } from '@/lib/photos/photo';
import type { Photo, PhotoTarget } from '@/lib/photos/photo';
import type { JobBuilder } from '../jobBuilder';
import type { SceneName } from '../scenes/drawScene';
import type { SectionSamples } from '../sectionSamples';

type PhotoTemplate = Omit<PhotoTarget, 'roomId'> & { sceneName: SceneName; caption: string };

const TEMPLATES = {
  frontWall: { sceneName: 'hall', subject: 'frontWall', caption: SUBJECT_LABELS.frontWall },
  displayWall: { sceneName: 'meetingRoom', subject: 'frontWall', caption: 'Display wall' },
  outlet: {
    sceneName: 'outlet',
    questionId: 'network.free_ports',
    caption: 'One free data outlet',
  },
  ceilingVoid: {
    sceneName: 'ceilingVoid',
    questionId: 'access.cable_route',
    caption: 'Cable basket above the tiles',
  },
  rack: { sceneName: 'rack', caption: 'Existing rack' },
} satisfies Record<string, PhotoTemplate>;

// The sample jobs are seeded at every fresh start, so their photos are small enough to draw at once.
const SMALL_SIZE = { width: 640, height: 480 };
const FULL_SIZE = { width: 2048, height: 1536 };

export function findSceneName(photo: Photo): SceneName {
  const template = Object.values(TEMPLATES).find(({ caption }) => caption === photo.caption);
  if (!template) throw new Error(`No photo template has caption "${photo.caption}"`);
  return template.sceneName;
}

function addPhoto(
  job: JobBuilder,
  roomId: string | null,
  { caption, questionId = null, subject = null }: PhotoTemplate,
  size = SMALL_SIZE,
): void {
  job.addRow('photos', {
    ...size,
    localUri: `${job.createId()}.jpg`,
    thumbnailUri: `${job.createId()}.jpg`,
    caption,
    takenAt: job.data.project.createdAt,
    roomId,
    questionId,
    subject,
    sortOrder: job.data.photos.length,
  });
}

export const photoSamples: SectionSamples = {
  church(job) {
    addPhoto(job, null, TEMPLATES.rack);
    addPhoto(job, job.getRoomId('Lobby'), TEMPLATES.ceilingVoid);
    addPhoto(job, job.getRoomId('Main hall'), TEMPLATES.outlet);
    addPhoto(job, job.getRoomId('Main hall'), TEMPLATES.frontWall);
  },
  meetingRooms(job) {
    addPhoto(job, job.getRoomId('Boardroom'), TEMPLATES.displayWall);
    addPhoto(job, job.getRoomId('Boardroom'), TEMPLATES.ceilingVoid);
    addPhoto(job, job.getRoomId('Huddle 1'), TEMPLATES.outlet);
  },
  generate(job, { cableRowCount, random }) {
    const rooms = job.data.rooms.filter((room) => room.surveyed);
    range(Math.floor(cableRowCount / 10)).forEach(() =>
      addPhoto(
        job,
        random.pickItem(rooms).id,
        random.pickItem(Object.values(TEMPLATES)),
        FULL_SIZE,
      ),
    );
  },
};
