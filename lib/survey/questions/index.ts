import { indexById } from '@/lib/db/rows';
import { ACCESS_QUESTIONS } from './access';
import { HAZARDS_QUESTIONS } from './hazards';
import { MOUNTING_QUESTIONS } from './mounting';
import { NETWORK_QUESTIONS } from './network';
import { POWER_QUESTIONS } from './power';
import type { Question, Section } from './question';

export type { Concern, Owner, Question, Scope, Section } from './question';

export const SECTIONS: readonly Section[] = ['power', 'mounting', 'network', 'access', 'hazards'];

export const QUESTIONS: readonly Question[] = [
  ...POWER_QUESTIONS,
  ...MOUNTING_QUESTIONS,
  ...NETWORK_QUESTIONS,
  ...ACCESS_QUESTIONS,
  ...HAZARDS_QUESTIONS,
];

export const QUESTIONS_BY_ID: ReadonlyMap<string, Question> = indexById(QUESTIONS);
