import type { Repository } from '@/lib/db/repository';
import { loadProjectTables } from '@/lib/db/snapshots';
import type { Photo } from '@/lib/photos/photo';
import { formatCount } from '@/lib/text/phrases';
import { listAreaActions, summarizeActions } from './actions';
import type { ActionSummary, AreaAction } from './actions';
import { createAnswerReader } from './answers';
import type { Answer } from './answers';
import { buildArea, countProgress, isBlank, listAreaPhotos } from './area';
import type { Area, Progress, SurveyTables } from './area';
import { getSurveySettings } from './settings';
import type { SurveySettings } from './settings';

/** A new survey shows this room, which is stored only once it is opened. */
export const PLACEHOLDER_ROOM = { id: 'first-room', name: 'Room 1' };

export interface Survey extends Progress {
  settings: SurveySettings;
  site: Area;
  rooms: readonly Area[];
  /** The site, then the rooms, or the placeholder for the first room while there are none. */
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
  const areas = rooms.length > 0 ? [site, ...rooms] : [site, buildArea(tables, PLACEHOLDER_ROOM)];
  const actions = areas.flatMap((area) => listAreaActions(area, tables.customActions));
  return {
    ...countProgress(areas.flatMap((area) => area.items)),
    settings: getSurveySettings(tables.surveySettings),
    site,
    rooms,
    areas,
    actions,
    isStarted: actions.length > 0 || tables.measuredRoutes.length > 0 || !areas.every(isBlank),
    arePhotosAllowed: arePhotosAllowed(tables.surveyAnswers),
  };
}

/** Lists the photos that the survey prints, in their printed order. */
export function listSurveyPhotos(tables: SurveyTables): Photo[] {
  return buildSurvey(tables).areas.flatMap(listAreaPhotos);
}

/** Counts the site and its surveyed rooms, or gives 0 for a survey that is not started. */
export function countPrintedAreas(tables: SurveyTables): number {
  const { isStarted, rooms } = buildSurvey(tables);
  return isStarted ? rooms.length + 1 : 0;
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
    measuredRoutes: [],
  });
  return summarizeActions(survey.actions, 'survey action');
}
