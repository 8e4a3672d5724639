import { QUESTIONS } from '@/lib/survey/questions';
import type { Question, Scope } from '@/lib/survey/questions';
import { toMicrometres } from '@/lib/units/length';
import type { Random } from '../random';
import type { SectionSamples } from '../sectionSamples';
import { addAnswers, selectFullSurvey } from '../survey/addAnswers';
import type { SampleAnswers } from '../survey/addAnswers';
import { CHURCH_LOBBY, CHURCH_MAIN_HALL, CHURCH_SITE } from '../survey/churchAnswers';
import {
  BOARDROOM,
  HUDDLE_ROOM,
  OFFICE_ROOM_CHECKS,
  OFFICE_SITE,
} from '../survey/meetingRoomAnswers';
import { SCHOOL_HALL, SCHOOL_SITE } from '../survey/schoolAnswers';

const CHURCH_ROUTES = [
  { name: 'Rack to left speaker', feet: 100, destination: 'Mains' },
  { name: 'Floor duct to the mix position', feet: 160, destination: 'Mix position' },
  { name: 'Rack to the lobby doors', feet: 52, destination: 'Lobby' },
];

function generateInput(question: Question, random: Random): string {
  switch (question.kind) {
    case 'yesno': {
      const isWorrying = !question.concern?.stopTopic && random.pickInteger(1, 10) === 1;
      return Boolean(question.concern?.is?.includes('yes')) === isWorrying ? 'yes' : 'no';
    }
    case 'choice':
      return random.pickItem(Object.keys(question.choices));
    case 'text':
      return `See drawing ${random.pickInteger(1, 40)}`;
    default:
      return String(random.pickInteger(10, 40));
  }
}

/** Answers about nine questions in ten. */
function generateAnswers(scope: Scope, random: Random): SampleAnswers {
  const questions = QUESTIONS.filter(
    (question) => question.scope === scope && random.pickInteger(1, 10) > 1,
  );
  return Object.fromEntries(
    questions.map((question) => [question.id, generateInput(question, random)]),
  );
}

export const surveySamples: SectionSamples = {
  church(job) {
    const hallId = job.getRoomId('Main hall');
    selectFullSurvey(job);
    addAnswers(job, null, CHURCH_SITE);
    addAnswers(job, hallId, CHURCH_MAIN_HALL);
    addAnswers(job, job.getRoomId('Lobby'), CHURCH_LOBBY);
    job.addRow('sectionNotes', {
      roomId: hallId,
      section: 'access',
      text: 'The floor duct runs under the centre aisle, with a draw cord in place.',
    });
    job.addRow('actionClosures', {
      roomId: null,
      questionId: 'hazards.drill_consent',
      closedAnswer: 'yes',
      note: 'Consent letter received. Fix into mortar joints only.',
    });
    job.addRow('actionClosures', {
      roomId: hallId,
      questionId: 'access.reach_method',
      closedAnswer: 'tower',
      note: 'Tower booked for the first two days.',
    });
    CHURCH_ROUTES.forEach(({ name, feet, destination }, sortOrder) =>
      job.addRow('measuredRoutes', {
        name,
        length: toMicrometres(feet, 'ft'),
        fromRoomId: job.getRoomId('Rack'),
        toRoomId: job.getRoomId(destination),
        sortOrder,
      }),
    );
  },

  meetingRooms(job) {
    addAnswers(job, null, OFFICE_SITE);
    addAnswers(job, job.getRoomId('Boardroom'), { ...BOARDROOM, ...OFFICE_ROOM_CHECKS });
    for (const name of ['Huddle 1', 'Huddle 2']) {
      addAnswers(job, job.getRoomId(name), { ...HUDDLE_ROOM, ...OFFICE_ROOM_CHECKS });
    }
  },

  schoolHall(job) {
    addAnswers(job, null, SCHOOL_SITE);
    addAnswers(job, job.getRoomId('Hall'), SCHOOL_HALL);
  },

  generate(job, { random }) {
    selectFullSurvey(job);
    addAnswers(job, null, generateAnswers('site', random));
    for (const room of job.data.rooms.filter(({ surveyed }) => surveyed)) {
      addAnswers(job, room.id, generateAnswers('room', random));
    }
  },
};
