import type { SampleAnswers } from './addAnswers';

export const OFFICE_SITE: SampleAnswers = {
  'network.it_contact': 'Service desk, it@example.com',
  'access.site_contact': 'Reception, 555-0188',
  'access.photos_allowed': 'yes',
  'hazards.built_before_2005': 'no',
  'hazards.cable_fire_rating': 'lszh',
};

export const BOARDROOM: SampleAnswers = {
  'power.at_rack': 'yes',
  'power.outlet_type': 'uk_13',
  'power.breaker_rating': ['32', 'Ring circuit, board L2-A.'],
  'mounting.room_use': 'meetings',
  'mounting.room_length': '9.6',
  'mounting.room_width': '5.4',
  'mounting.ceiling_height': '2.8',
  'mounting.display_type': 'panel',
  'mounting.gear_location': 'furniture',
  'mounting.ceiling_type': 'tiles',
  'mounting.rack_depth': '550',
  'access.narrowest_opening': '850',
  'access.reach_method': 'ladder',
  'access.cable_route': 'ceiling',
  'hazards.plenum': 'no',
};

export const HUDDLE_ROOM: SampleAnswers = {
  'mounting.room_use': 'meetings',
  'mounting.room_length': '3.6',
  'mounting.room_width': '3',
  'mounting.ceiling_height': '2.7',
  'mounting.display_type': 'panel',
  'mounting.gear_location': 'behind_display',
  'mounting.ceiling_type': 'tiles',
  'access.narrowest_opening': '820',
  'access.reach_method': 'ladder',
  'access.cable_route': 'floor',
  'hazards.plenum': 'no',
};

/** The answers that a copy leaves out, because each room must be checked for itself. */
export const OFFICE_ROOM_CHECKS: SampleAnswers = {
  'power.at_display': 'yes',
  'power.outlet_fault': 'no',
  'mounting.wall_type': 'stud',
  'mounting.wall_backing': 'yes',
  'network.free_ports': '1',
  'hazards.asbestos_here': 'no',
  'hazards.weak_structure': 'no',
};
