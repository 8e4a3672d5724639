import type { Row } from '@/lib/db/tables';

export type Section = Row<'surveyAnswers'>['section'];
export type Owner = Row<'customActions'>['owner'];
export type Scope = Row<'customQuestions'>['scope'];

/** The answers that raise an action. Both limits are exclusive, and in the question's unit. */
export interface Concern {
  is?: readonly string[];
  above?: number;
  below?: number;
  action: string;
  owner: Owner;
  /** Makes it a stop-work action, and names the hazard on badges. */
  stopTopic?: string;
}

type AnswerFormat =
  | { kind: 'yesno' }
  | { kind: 'text' }
  | { kind: 'choice'; choices: Readonly<Record<string, string>> }
  // A project in feet shows `m` as feet and `mm` as inches.
  | { kind: 'length'; unit: 'm' | 'mm' }
  | { kind: 'number'; unit?: string; isInteger?: boolean };

interface QuestionRules {
  /** Stored answers refer to ids and choice keys, so neither may be renamed or reused. */
  id: string;
  scope: Scope;
  text: string;
  /** Names a measurement within a sentence: "Lobby has no ceiling height". */
  shortName?: string;
  hint?: string;
  /** The question applies while its parent applies and has one of these answers. */
  showIf?: { questionId: string; is: readonly string[] };
  concern?: Concern;
  /** Part of the Quick survey. */
  isCore?: boolean;
  /** Also asked on the opening page, ahead of the five sections. */
  isFirst?: boolean;
  promptsForPhoto?: boolean;
  isNeverCopied?: boolean;
  isAnswerableByPhone?: boolean;
  isCustom?: boolean;
}

export type Question = QuestionRules & AnswerFormat & { section: Section };

export function defineSectionQuestions(
  section: Section,
  definitions: readonly (QuestionRules & AnswerFormat)[],
): Question[] {
  return definitions.map((definition) => ({ ...definition, section }));
}
