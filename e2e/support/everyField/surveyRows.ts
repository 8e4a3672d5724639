import { TABLES } from '../../../lib/db/tables';
import { toSelectedValue } from '../../../lib/survey/answers';
import { QUESTIONS } from '../../../lib/survey/questions';
import { toMicrometres } from '../../../lib/units/length';

function addAnswer({ addRow }, roomId, { id, section, text }, values) {
  addRow('surveyAnswers', {
    roomId,
    section,
    questionId: id,
    question: text,
    state: 'answered',
    yes: null,
    value: null,
    formattedValue: null,
    text: null,
    copied: false,
    ...values,
  });
}

/** Answers Yes, or the last choice, to every built-in question that is answered by selection. */
function addSelectedAnswers(job, roomId) {
  for (const question of QUESTIONS.filter(({ kind }) => kind === 'yesno' || kind === 'choice')) {
    const key = question.kind === 'yesno' ? 'yes' : Object.keys(question.choices).at(-1);
    addAnswer(
      job,
      question.scope === 'room' ? roomId : null,
      question,
      toSelectedValue(question, key),
    );
  }
}

export function addSurveyRows(job, fillText, { fromRoomId: roomId, toRoomId }) {
  const { addRow } = job;
  addRow('surveySettings', {
    mode: 'full',
    lastPage: null,
    lastAreaId: null,
    lastQuestionId: null,
  });
  addSelectedAnswers(job, roomId);

  const customQuestion = addRow('customQuestions', {
    ...fillText('customQuestions', 'text'),
    section: 'access',
    scope: 'room',
    kind: 'text',
  });
  addAnswer(job, roomId, customQuestion, fillText('surveyAnswers', 'value', 'text'));
  const retiredQuestion = { id: 'power.retired_question', section: 'power' };
  addAnswer(job, roomId, retiredQuestion, fillText('surveyAnswers', 'question', 'formattedValue'));

  addRow('sectionNotes', { ...fillText('sectionNotes', 'text'), roomId, section: 'mounting' });
  addRow('actionClosures', {
    ...fillText('actionClosures', 'note'),
    roomId,
    questionId: 'hazards.asbestos_here',
    closedAnswer: 'yes',
  });
  for (const owner of TABLES.customActions.owner.enumValues) {
    addRow('customActions', {
      ...fillText('customActions', 'text', 'closingNote'),
      roomId,
      owner,
      stop: false,
    });
  }
  addRow('measuredRoutes', {
    ...fillText('measuredRoutes', 'name'),
    length: toMicrometres(83, 'ft'),
    fromRoomId: roomId,
    toRoomId,
  });

  // The survey prints the photo of the surveyed room, and the Photos section prints the other.
  for (const photoRoomId of [roomId, toRoomId]) {
    addRow('photos', {
      ...fillText('photos', 'caption'),
      localUri: `${job.createId()}.jpg`,
      thumbnailUri: `${job.createId()}.jpg`,
      takenAt: new Date(2026, 2, 14).toISOString(),
      roomId: photoRoomId,
      questionId: null,
      subject: 'frontWall',
      width: 400,
      height: 300,
    });
  }
}
