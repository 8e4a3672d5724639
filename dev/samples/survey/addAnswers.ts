import { toSelectedValue } from '@/lib/survey/answers';
import type { AnswerValue } from '@/lib/survey/answers';
import { formatAnswer, parseTypedAnswer } from '@/lib/survey/answerText';
import { QUESTIONS_BY_ID } from '@/lib/survey/questions';
import type { Question } from '@/lib/survey/questions';
import { DEFAULT_SURVEY_SETTINGS } from '@/lib/survey/settings';
import { NO_VALUE_LABELS } from '@/lib/survey/wording';
import type { ProjectUnit } from '@/lib/units/length';
import type { JobBuilder } from '../jobBuilder';

/** By question id: the key that is tapped or the text that is typed, and optionally a note. */
export type SampleAnswers = Record<string, string | [input: string, note: string]>;

export function getQuestion(questionId: string): Question {
  const question = QUESTIONS_BY_ID.get(questionId);
  if (!question) throw new Error(`No survey question has id "${questionId}"`);
  return question;
}

export function toAnswerValue(question: Question, input: string, unit: ProjectUnit): AnswerValue {
  const isSelected =
    question.kind === 'yesno' || question.kind === 'choice' || input in NO_VALUE_LABELS;
  return isSelected
    ? toSelectedValue(question, input || null)
    : parseTypedAnswer(question, input, unit).answerValue;
}

export function addAnswers(job: JobBuilder, roomId: string | null, answers: SampleAnswers): void {
  const unit = job.data.project.lengthUnit;
  for (const [questionId, entry] of Object.entries(answers)) {
    const [input, note] = typeof entry === 'string' ? [entry, null] : entry;
    const question = getQuestion(questionId);
    const answerValue = toAnswerValue(question, input, unit);
    job.addRow('surveyAnswers', {
      ...answerValue,
      roomId,
      questionId,
      section: question.section,
      question: question.text,
      formattedValue: formatAnswer(question, answerValue, unit),
      text: note,
      copied: false,
    });
  }
}

export function selectFullSurvey(job: JobBuilder): void {
  job.addRow('surveySettings', {
    ...DEFAULT_SURVEY_SETTINGS,
    id: job.data.project.id,
    mode: 'full',
  });
}
