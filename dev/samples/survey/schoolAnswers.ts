import type { SampleAnswers } from './addAnswers';

export const SCHOOL_SITE: SampleAnswers = {
  'access.site_contact': 'Caretaker, 555-0163',
  'access.photos_allowed': ['yes', 'Only while no pupils are in the room.'],
  'access.crew_clearance': 'yes',
  'hazards.built_before_2005': 'yes',
  'hazards.asbestos_record': 'yes',
};

export const SCHOOL_HALL: SampleAnswers = {
  'power.at_rack': 'no',
  'mounting.room_use': 'events',
  'mounting.room_length': '18',
  'mounting.room_width': '12',
  'mounting.ceiling_height': '6.5',
  'mounting.display_type': 'none',
  'mounting.gear_location': 'new_rack',
  'mounting.wall_type': 'masonry',
  'access.reach_method': 'tower',
  'access.cable_route': 'surface_high',
  'hazards.asbestos_here': ['yes', 'The register lists insulating board above the stage.'],
};
