import { integer, text } from 'drizzle-orm/sqlite-core';
import { defineFlag, defineProjectTable, defineReference } from './builders';
import { rooms } from './rooms';

const defineSection = () =>
  text({ enum: ['power', 'mounting', 'network', 'access', 'hazards'] }).notNull();

/** Null stands for the site. */
const defineRoomScope = () => defineReference(rooms, 'cascade');

export const surveySettings = defineProjectTable('survey_settings', {
  mode: text({ enum: ['quick', 'full'] }).notNull(),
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
  state: text({ enum: ['unanswered', 'answered', 'unknown', 'na'] }).notNull(),
  yes: integer({ mode: 'boolean' }),
  value: text(),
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
