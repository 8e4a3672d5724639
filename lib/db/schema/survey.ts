import { integer, text } from 'drizzle-orm/sqlite-core';
import { defineFlag, defineProjectTable, defineReference } from './builders';
import { rooms } from './rooms';

const SECTIONS = ['power', 'mounting', 'network', 'access', 'hazards'] as const;

const defineSection = () => text({ enum: SECTIONS }).notNull();

/** Null stands for the site. */
const defineRoomScope = () => defineReference(rooms, 'cascade');

export const surveySettings = defineProjectTable('survey_settings', {
  mode: text({ enum: ['quick', 'full'] }).notNull(),
  /** The position that the survey reopens at. `lastPage` is null until there is one. */
  lastPage: text({ enum: ['start', ...SECTIONS, 'photos'] }),
  /** A room's id, or the id that stands for the site. The room may no longer exist. */
  lastAreaId: text(),
  lastQuestionId: text(),
});

export const customQuestions = defineProjectTable('custom_questions', {
  section: defineSection(),
  scope: text({ enum: ['site', 'room'] }).notNull(),
  kind: text({ enum: ['yesno', 'length', 'number', 'text'] }).notNull(),
  text: text().notNull(),
  sortOrder: integer().notNull(),
});

export const surveyAnswers = defineProjectTable('survey_answers', {
  roomId: defineRoomScope(),
  section: defineSection(),
  /** A built-in question's id or a `customQuestions` id. */
  questionId: text().notNull(),
  /** The wording when it was answered, so that the answer outlives a retired question. */
  question: text().notNull(),
  /** `invalid` is a measurement that does not parse. It counts as unanswered. */
  state: text({ enum: ['unanswered', 'answered', 'unknown', 'na', 'invalid'] }).notNull(),
  yes: integer({ mode: 'boolean' }),
  /** A choice key, a number, a length in micrometres, or the text as typed. */
  value: text(),
  /** The answer in words, because `value` cannot be interpreted once its question is retired. */
  formattedValue: text(),
  /** The answer's note. */
  text: text(),
  copied: defineFlag(),
});

export const sectionNotes = defineProjectTable('section_notes', {
  roomId: defineRoomScope(),
  section: defineSection(),
  text: text().notNull(),
});

export const actionClosures = defineProjectTable('action_closures', {
  roomId: defineRoomScope(),
  questionId: text().notNull(),
  closedAnswer: text().notNull(),
  note: text().notNull(),
});

export const customActions = defineProjectTable('custom_actions', {
  roomId: defineRoomScope(),
  text: text().notNull(),
  owner: text({ enum: ['us', 'client', 'electrician', 'it', 'builder'] }).notNull(),
  stop: defineFlag(),
  closingNote: text(),
  sortOrder: integer().notNull(),
});

export const measuredRoutes = defineProjectTable('measured_routes', {
  name: text().notNull(),
  /** Micrometres. */
  length: integer().notNull(),
  fromRoomId: defineReference(rooms, 'set null'),
  toRoomId: defineReference(rooms, 'set null'),
  sortOrder: integer().notNull(),
});
