import { AMP_SCREENS } from './ampScreens';
import { ART_SCREENS } from './artScreens';
import { BACKUP_SCREENS } from './backupScreens';
import { CABLE_EDITOR_SCREENS } from './cableEditorScreens';
import { CABLE_LIST_SCREENS } from './cableListScreens';
import { CATALOG_SCREENS } from './catalogScreens';
import { ENDPOINT_SCREENS } from './endpointScreens';
import { EXPORT_SCREENS } from './exportScreens';
import { FAT_SCREENS } from './fatScreens';
import { NOTE_SCREENS } from './noteScreens';
import { PHOTO_SCREENS } from './photoScreens';
import { PROJECT_SCREENS } from './projectScreens';
import { RACK_SCREENS } from './rackScreens';
import { ROUTING_SCREENS } from './routingScreens';
import { SCHEDULE_SCREENS } from './scheduleScreens';
import { SURVEY_SCREENS } from './surveyScreens';
import { SWITCH_SCREENS } from './switchScreens';

/** Every screen, sheet and state. The audit and `npm run screens` both follow this list. */
export const SCREENS = [
  ...PROJECT_SCREENS,
  ...CABLE_EDITOR_SCREENS,
  ...CABLE_LIST_SCREENS,
  ...CATALOG_SCREENS,
  ...ART_SCREENS,
  ...SCHEDULE_SCREENS,
  ...SURVEY_SCREENS,
  ...PHOTO_SCREENS,
  ...RACK_SCREENS,
  ...ROUTING_SCREENS,
  ...NOTE_SCREENS,
  ...AMP_SCREENS,
  ...ENDPOINT_SCREENS,
  ...SWITCH_SCREENS,
  ...FAT_SCREENS,
  ...EXPORT_SCREENS,
  ...BACKUP_SCREENS,
];
