import type { Transaction } from '@/lib/db/repository';
import type { Row } from '@/lib/db/tables';

export type SurveySettings = Omit<Row<'surveySettings'>, 'id' | 'projectId'>;

export const DEFAULT_SURVEY_SETTINGS: SurveySettings = {
  mode: 'quick',
  lastPage: null,
  lastAreaId: null,
  lastQuestionId: null,
};

export function getSurveySettings(rows: readonly SurveySettings[]): SurveySettings {
  return rows[0] ?? DEFAULT_SURVEY_SETTINGS;
}

export async function saveSurveySettings(
  transaction: Transaction,
  projectId: string,
  patch: Partial<SurveySettings>,
): Promise<void> {
  const settings = getSurveySettings(await transaction.listRows('surveySettings', { projectId }));
  await transaction.saveRows('surveySettings', [
    { ...settings, ...patch, id: projectId, projectId },
  ]);
}
