import { findCard, MEETING_ROOMS, pressButton, SCHOOL_HALL } from '../support/app';
import type { ScreenEntry } from '../support/screenVariants';
import {
  addRooms,
  openArea,
  openCopiedRooms,
  openEmptySurvey,
  openHallEstimate,
  openSampleSurvey,
  pressRoomMenuItem,
  pressSurveyMenuItem,
  typeAnswer,
} from '../support/survey';

const LONG_ROOM_NAME = 'Second floor executive briefing and video conference suite';

export const SURVEY_SCREENS: ScreenEntry[] = [
  { name: 'survey', open: (page) => openSampleSurvey(page) },
  { name: 'survey-empty', open: openEmptySurvey },
  {
    name: 'survey-stop-work',
    async open(page) {
      await openSampleSurvey(page, SCHOOL_HALL);
      await addRooms(page, LONG_ROOM_NAME);
    },
  },
  {
    name: 'survey-room',
    async open(page) {
      await openSampleSurvey(page);
      await openArea(page, 'Main hall', 'Power');
    },
  },
  {
    name: 'survey-room-start',
    async open(page) {
      await openSampleSurvey(page, SCHOOL_HALL);
      await openArea(page, 'Hall');
    },
  },
  {
    name: 'survey-room-copied',
    async open(page) {
      await openSampleSurvey(page, MEETING_ROOMS);
      await pressRoomMenuItem(page, 'Huddle 1', 'Copy to other rooms');
      await page.getByRole('checkbox', { name: 'Huddle 3' }).click();
      await pressButton(page, 'Copy to 1 room');
      await openArea(page, 'Huddle 3');
      await typeAnswer(page, 'Room length', '3.6 or so');
    },
  },
  {
    name: 'survey-room-photos',
    async open(page) {
      await openSampleSurvey(page);
      await openArea(page, 'Main hall', 'Photos');
    },
  },
  {
    name: 'survey-site',
    async open(page) {
      await openSampleSurvey(page, MEETING_ROOMS);
      await openArea(page, 'Site', 'Network');
    },
  },
  {
    name: 'survey-switch-room',
    async open(page) {
      await openSampleSurvey(page);
      await openArea(page, 'Lobby');
      await pressButton(page, 'Switch room');
    },
  },
  {
    name: 'survey-before-you-leave',
    async open(page) {
      await openSampleSurvey(page, SCHOOL_HALL);
      await findCard(page, 'Before you leave').click();
    },
  },
  {
    name: 'survey-actions',
    async open(page) {
      await openSampleSurvey(page, SCHOOL_HALL);
      await pressSurveyMenuItem(page, 'Actions');
    },
  },
  {
    name: 'survey-gaps-many-rooms',
    async open(page) {
      await openCopiedRooms(page);
      await findCard(page, 'Before you leave').click();
    },
  },
  {
    name: 'survey-actions-many-rooms',
    async open(page) {
      await openCopiedRooms(page);
      await pressSurveyMenuItem(page, 'Actions');
    },
  },
  {
    name: 'survey-actions-empty',
    async open(page) {
      await openEmptySurvey(page);
      await pressSurveyMenuItem(page, 'Actions');
    },
  },
  {
    name: 'survey-action-editor',
    async open(page) {
      await openSampleSurvey(page);
      await pressSurveyMenuItem(page, 'Actions');
      await pressButton(page, 'Add action');
    },
  },
  {
    name: 'survey-action-close',
    async open(page) {
      await openSampleSurvey(page, SCHOOL_HALL);
      await pressSurveyMenuItem(page, 'Actions');
      await findCard(page, 'insulating board').click();
      await pressButton(page, 'Close with a note');
    },
  },
  {
    name: 'survey-question-editor',
    async open(page) {
      await openSampleSurvey(page);
      await pressSurveyMenuItem(page, 'Add question');
    },
  },
  {
    name: 'survey-add-rooms',
    async open(page) {
      await openSampleSurvey(page);
      await pressSurveyMenuItem(page, 'Add rooms');
    },
  },
  {
    name: 'survey-places',
    async open(page) {
      await openSampleSurvey(page);
      await pressSurveyMenuItem(page, 'Rooms and places');
    },
  },
  {
    name: 'survey-rename-room',
    async open(page) {
      await openSampleSurvey(page);
      await pressRoomMenuItem(page, 'Lobby', 'Rename');
    },
  },
  {
    name: 'survey-copy-room',
    async open(page) {
      await openSampleSurvey(page, MEETING_ROOMS);
      await pressRoomMenuItem(page, 'Huddle 1', 'Copy to other rooms');
      await page.getByRole('checkbox', { name: 'Huddle 3' }).click();
    },
  },
  {
    name: 'survey-routes',
    async open(page) {
      await openSampleSurvey(page);
      await pressSurveyMenuItem(page, 'Measured routes');
    },
  },
  {
    name: 'survey-routes-empty',
    async open(page) {
      await openEmptySurvey(page);
      await pressSurveyMenuItem(page, 'Measured routes');
    },
  },
  {
    name: 'survey-route-editor',
    async open(page) {
      await openSampleSurvey(page);
      await pressSurveyMenuItem(page, 'Measured routes');
      await findCard(page, 'Rack to left speaker').click();
    },
  },
  { name: 'survey-estimate', open: openHallEstimate },
];
