import { addAnswers, getQuestion, toAnswerValue } from '@/dev/samples/survey/addAnswers';
import { loadProjectData } from '@/lib/db/snapshots';
import { buildSurvey } from '@/lib/survey/survey';
import { saveAnswer } from '@/lib/survey/writeAnswers';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';

export const ASBESTOS = 'hazards.asbestos_here';

/** Builds a metric job from answers by area name. Every name but `Site` is a surveyed room. */
export function createSurveyJob(answersByArea, projectOverrides = {}) {
  const job = createTestJob({ lengthUnit: 'm', ...projectOverrides });
  Object.entries(answersByArea).forEach(([name, answers], sortOrder) => {
    const room =
      name === 'Site'
        ? null
        : job.addRow('rooms', { name, sortOrder, surveyed: true, copyConfirmed: true });
    addAnswers(job, room?.id ?? null, answers);
  });
  return job;
}

export const createSurvey = (answersByArea) => buildSurvey(createSurveyJob(answersByArea).data);

export function addPhoto(job, roomName, values = {}) {
  return job.addRow('photos', {
    localUri: `${job.createId()}.jpg`,
    thumbnailUri: `${job.createId()}.jpg`,
    caption: null,
    takenAt: job.data.project.createdAt,
    roomId: job.getRoomId(roomName),
    questionId: null,
    subject: null,
    width: 640,
    height: 480,
    sortOrder: job.data.photos.length,
    ...values,
  });
}

export async function storeJob(job) {
  const projectId = job.data.project.id;
  const { repository } = await openMemoryRepository(job.data);
  const loadData = () => loadProjectData(repository, projectId);
  return {
    projectId,
    write: repository.write,
    loadData,
    loadSurvey: async () => buildSurvey(await loadData()),
    answerQuestion(roomName, questionId, input) {
      const question = getQuestion(questionId);
      const areaKey = { projectId, roomId: job.getRoomId(roomName) };
      return repository.write((transaction) =>
        saveAnswer(transaction, areaKey, question, toAnswerValue(question, input, 'm'), 'm'),
      );
    },
  };
}
