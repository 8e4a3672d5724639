import type { Page } from '@playwright/test';
import {
  CHURCH,
  fillFields,
  findCard,
  findHeading,
  openProject,
  openSection,
  pressButton,
  pressRowMenuItem,
  pressTab,
  SCHOOL_HALL,
} from './app';
import { fillCable } from './cableEditor';
import { chooseOption, openGroup, openNewEntry } from './catalog';
import { chooseSegment } from './equipment';
import { openDeviceEditor } from './fat';
import { pressRoomMenuItem, pressSurveyMenuItem } from './survey';

type Step = (page: Page) => Promise<unknown>;

export interface FormCase {
  /** The file that calls `useRecordForm` or `useChildRowForm`, without its extension. */
  moduleName: string;
  /** Lead from Projects, with the sample jobs, to the form. */
  steps: Step[];
  /** Whatever else the form needs before it is valid. */
  prepare?: Step;
  fieldLabel: string;
  text?: string;
  submitLabel?: string | RegExp;
}

const press =
  (name: string | RegExp): Step =>
  (page) =>
    pressButton(page, name);
const openCard =
  (text: string): Step =>
  (page) =>
    findCard(page, text).first().click();
const openTab =
  (name: string): Step =>
  (page) =>
    pressTab(page, name);
const openJob =
  (name: string): Step =>
  (page) =>
    openProject(page, name);

const listSectionSteps = (title: string, ...steps: Step[]): Step[] => [
  openJob(CHURCH),
  (page) => openSection(page, title),
  ...steps,
];

const listSurveySteps = (menuItemName: string, ...steps: Step[]): Step[] => [
  openJob(SCHOOL_HALL),
  openTab('Survey'),
  (page) => pressSurveyMenuItem(page, menuItemName),
  ...steps,
];

const listCatalogSteps = (...steps: Step[]): Step[] => [
  press('Settings'),
  openCard('Catalogue'),
  ...steps,
];

const listPortSteps = (step: Step): Step[] =>
  listSectionSteps('Switches', openCard('Network switch'), step);

const defineCase = (
  moduleName: string,
  fieldLabel: string,
  steps: Step[],
  options: Partial<FormCase> = {},
): FormCase => ({ moduleName, fieldLabel, steps, ...options });

/** Every form in the app. The forms of one group share a test, because starting one is slow. */
export const FORM_CASES_BY_GROUP: Record<string, FormCase[]> = {
  'project and cable': [
    defineCase('ProjectEditor', 'Client', [openJob(CHURCH), press('Edit project')]),
    defineCase('useCableForm', 'Label', [openJob(CHURCH), openTab('Cables'), press('Add cable')], {
      prepare: (page) => fillCable(page, { lead: 'Mic lead', length: '25' }),
    }),
    defineCase(
      'LeadNamePanel',
      'Name',
      [
        openJob(CHURCH),
        openTab('Cables'),
        openCard('MIC-01'),
        (page) => findHeading(page, 'Edit cable').waitFor(),
        press('More'),
        press('Save as a lead'),
      ],
      { submitLabel: 'Save lead' },
    ),
    defineCase('useStandardsForm', 'Other standards', listSectionSteps('Standards')),
    defineCase('ContactEditor', 'Name', [
      press('Settings'),
      openCard('Contact presets'),
      press('Add contact'),
    ]),
  ],
  catalog: [
    defineCase(
      'CableTypeEditor',
      'Name',
      listCatalogSteps((page) => openNewEntry(page, 'New cable type')),
    ),
    defineCase(
      'CableSpecEditor',
      'Name',
      listCatalogSteps((page) => openGroup(page, 'Microphone'), press('Add your own cable')),
    ),
    defineCase(
      'FamilyEditor',
      'Name',
      listCatalogSteps((page) => openNewEntry(page, 'New connector family')),
      { prepare: (page) => chooseOption(page, 'Drawing', 'XLR 3') },
    ),
    defineCase(
      'ConnectorEditor',
      'Name',
      listCatalogSteps(
        openTab('Connectors'),
        (page) => openGroup(page, 'XLR'),
        press('Add your own connector'),
      ),
    ),
  ],
  survey: [
    defineCase('CustomQuestionEditor', 'Question', listSurveySteps('Add question')),
    defineCase(
      'CloseActionScreen',
      'How was it settled?',
      listSurveySteps('Actions', openCard('insulating board'), press('Close with a note')),
      { submitLabel: 'Close action' },
    ),
    defineCase(
      'CustomActionEditor',
      'What has to be done',
      listSurveySteps('Actions', press('Add action')),
    ),
    defineCase('AddRoomsScreen', 'Room name', listSurveySteps('Add rooms'), {
      submitLabel: 'Add room',
    }),
    defineCase('RenameRoomScreen', 'Name', [
      openJob(CHURCH),
      openTab('Survey'),
      (page) => pressRoomMenuItem(page, 'Lobby', 'Rename'),
    ]),
    defineCase('MeasuredRouteEditor', 'Route', [
      openJob(CHURCH),
      openTab('Survey'),
      (page) => pressSurveyMenuItem(page, 'Measured routes'),
      openCard('Rack to left speaker'),
    ]),
  ],
  'rack, routing and return': [
    defineCase('GearEditor', 'Name', listSectionSteps('Rack', openCard('DSP'))),
    defineCase(
      'RackSettingsEditor',
      'Breaker rating',
      listSectionSteps('Rack', press('Rack settings')),
      { text: '32' },
    ),
    defineCase('RouteEditor', 'Note', listSectionSteps('Routing', openCard('Inputs 1 to 8'))),
    defineCase(
      'ReturnEditor',
      'Item',
      listSectionSteps('Notes', openTab('Returns'), press('Add return')),
      {
        prepare: (page) => fillFields(page, { Reason: 'Faulty' }),
      },
    ),
  ],
  'amp, endpoint and FAT': [
    defineCase('AmpEditor', 'Name', listSectionSteps('Amps', press('Add amplifier'))),
    defineCase(
      'ChannelEditor',
      'Limiter',
      listSectionSteps('Amps', press(/^Output 1 · Lobby ceiling/)),
    ),
    defineCase('EndpointEditor', 'Name', listSectionSteps('Endpoints', openCard('Stage left'))),
    defineCase('DeviceEditor', 'Name', listSectionSteps('FAT', openDeviceEditor)),
    defineCase(
      'ItemEditor',
      'What to check',
      listSectionSteps('FAT', (page) => pressRowMenuItem(page, 'DSP', 'Add check')),
      {
        prepare: (page) => chooseOption(page, 'Heading', 'Programmed files'),
      },
    ),
  ],
  switch: [
    defineCase('SwitchEditor', 'Name', listSectionSteps('Switches', press('Add switch'))),
    defineCase('PortEditor', 'Description', listPortSteps(press(/^Port 1 ·/))),
    defineCase(
      'PortRangeEditor',
      'Description',
      listPortSteps((page) => pressRowMenuItem(page, 'Stage left', 'Edit a range from here')),
      {
        prepare: (page) => chooseSegment(page, 'Description', 'Set'),
        submitLabel: /^Change \d+ ports?$/,
      },
    ),
    defineCase('AddPortsScreen', 'First port', listPortSteps(press('Add ports')), {
      text: 'B1',
      submitLabel: 'Add',
    }),
  ],
};
