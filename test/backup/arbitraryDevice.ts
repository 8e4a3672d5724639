import { randomUUID } from 'node:crypto';
import { array, constantFrom, integer, oneof, record, string, uint8Array } from 'fast-check';
import { buildEveryTableJob } from '@/dev/samples/everyTable';
import { buildSampleJob, generateJob, SAMPLE_JOB_NAMES } from '@/dev/samples/jobs';
import { createRandom } from '@/dev/samples/random';
import { addCables } from '@/lib/cables/writeCables';
import { saveNote } from '@/lib/notes/notes';
import { parseTypedAnswer } from '@/lib/survey/answerText';
import { QUESTIONS_BY_ID } from '@/lib/survey/questions';
import { saveAnswer } from '@/lib/survey/writeAnswers';
import { arbitraryDesign, AWKWARD_TEXTS } from '../schedule/arbitraryCables';
import { createTestJob } from '../support/memoryRepository';
import { openFilledDevice } from './fixtures';

const ZIP_SIGNATURES = ['504b0304', '504b0708', '504b0102', '504b0506'];

const fileBytes = array(
  oneof(
    uint8Array(),
    constantFrom(...ZIP_SIGNATURES).map((hex) => Buffer.from(hex, 'hex')),
  ),
).map((parts) => Buffer.concat(parts));

const text = oneof(
  constantFrom(...AWKWARD_TEXTS, '', '  padded  ', 'two\r\nlines', '-3', `12'6"`),
  string({ unit: 'grapheme' }),
);

const job = oneof(
  constantFrom(
    createTestJob().data,
    buildEveryTableJob(randomUUID),
    ...SAMPLE_JOB_NAMES.map((jobName) => buildSampleJob(jobName, randomUUID)),
  ),
  record({ seed: integer({ min: 1 }), cableRowCount: integer({ min: 0, max: 40 }) }).map(
    ({ seed, cableRowCount }) =>
      generateJob('Generated job', { cableRowCount, random: createRandom(seed) }, randomUUID),
  ),
);

/** Replaces the rooms and own catalog entries of `arbitraryDesign` with ones that the device has. */
function linkToSampleLibrary(design) {
  const replaceOwnId = (id, sampleId) => (id?.startsWith('own-') ? sampleId : id);
  const linkEnd = (end) => ({
    ...end,
    connectorId: replaceOwnId(end.connectorId, 'own-connector'),
  });
  return {
    ...design,
    cableSpecId: replaceOwnId(design.cableSpecId, 'own-cable'),
    endA: linkEnd(design.endA),
    endB: linkEnd(design.endB),
    fromRoomId: null,
    toRoomId: null,
  };
}

const typedQuestions = [...QUESTIONS_BY_ID.values()].filter(({ kind }) =>
  ['length', 'number', 'text'].includes(kind),
);

export const arbitraryContents = record({
  job,
  fileBytes,
  designs: array(arbitraryDesign.map(linkToSampleLibrary)),
  noteBodies: array(text),
  answers: array(record({ question: constantFrom(...typedQuestions), typedText: text })),
});

/** Stores one value of `arbitraryContents`, through the app's own write functions. */
export async function openDeviceWith(contents) {
  const device = await openFilledDevice(contents.job);
  const projectId = contents.job.project.id;
  await device.repository.write(async (transaction) => {
    await addCables(transaction, projectId, contents.designs);
    for (const body of contents.noteBodies) {
      await saveNote(transaction, { id: randomUUID(), projectId, kind: 'design', body });
    }
    for (const { question, typedText } of contents.answers) {
      const { answerValue } = parseTypedAnswer(question, typedText, 'ft');
      await saveAnswer(transaction, { projectId, roomId: null }, question, answerValue, 'ft');
    }
  });
  for (const [index, fileName] of (await device.files.listNames()).entries()) {
    await device.files.save(fileName, Uint8Array.of(index, ...contents.fileBytes));
  }
  return { ...device, projectId };
}
