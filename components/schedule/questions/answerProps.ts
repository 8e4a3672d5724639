import type { Answer, Question } from '@/lib/schedule/questions';

export interface AnswerProps {
  question: Question;
  answer: Answer;
  /** Replaces the whole answer. */
  onChange(answer: Answer): void;
}
