import type { Repository } from '@/lib/db/repository';
import { loadProjectTables } from '@/lib/db/snapshots';
import type { Photo } from '@/lib/photos/photo';
import { formatCount } from '@/lib/text/phrases';
import { listAreaActions, summarizeActions } from './actions';
import type { ActionSummary, AreaAction } from './actions';
import { createAnswerReader } from './answers';
import type { Answer } from './answers';
import { buildArea, countProgress, isVisited, listAreaPhotos } from './area';
import type { Area, Progress, SurveyTables } from './area';
import { getSurveySettings } from './settings';
import type { SurveySettings } from './settings';

export interface Survey extends Progress {
  settings: SurveySettings;
  site: Area;
  rooms: readonly Area[];
  /** The site, then the rooms. */
  areas: readonly Area[];
  actions: readonly AreaAction[];
  isStarted: boolean;
  arePhotosAllowed: boolean;
}

export function arePhotosAllowed(answers: readonly Answer[]): boolean {
  return createAnswerReader(answers, null).getKey('access.photos_allowed') !== 'no';
}

export function buildSurvey(tables: SurveyTables): Survey {
  const site = buildArea(tables, null);
  const rooms = tables.rooms.filter((room) => room.surveyed).map((room) => buildArea(tables, room));
  const areas = [site, ...rooms];
  const actions = areas.flatMap((area) => listAreaActions(area, tables.customActions));
  return {
    ...countProgress(areas.flatMap((area) => area.items)),
    settings: getSurveySettings(tables.surveySettings),
    site,
    rooms,
    areas,
    actions,
    isStarted:
      actions.length > 0 || areas.some((area) => isVisited(area) || area.hasUnconfirmedCopy),
    arePhotosAllowed: arePhotosAllowed(tables.surveyAnswers),
  };
}

/** Lists the photos that the survey prints, in their printed order. */
export function listSurveyPhotos(tables: SurveyTables): Photo[] {
  return buildSurvey(tables).areas.flatMap(listAreaPhotos);
}

/** Gives "Site and 2 rooms". */
export function describeCoverage({ rooms }: Survey): string {
  return rooms.length > 0 ? `Site and ${formatCount(rooms.length, 'room')}` : 'Site only';
}

/** Summarizes the open actions of a project that is not in memory. */
export async function loadActionSummary(
  repository: Repository,
  projectId: string,
): Promise<ActionSummary | null> {
  const tables = await repository.read((reader) =>
    loadProjectTables(reader, projectId, [
      'rooms',
      'surveyAnswers',
      'actionClosures',
      'customActions',
    ]),
  );
  const survey = buildSurvey({
    ...tables,
    surveySettings: [],
    customQuestions: [],
    sectionNotes: [],
    photos: [],
  });
  return summarizeActions(survey.actions, 'survey action');
}
