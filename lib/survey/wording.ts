import type { Owner, Section } from './questions';

export const SITE_NAME = 'Site';
export const COPIED_TEXT = 'Copied, not confirmed';
export const NOT_CHECKED_TEXT = 'Not checked';

export const MODE_LABELS = { quick: 'Quick', full: 'Full' };

export const YES_NO_LABELS = { yes: 'Yes', no: 'No' };

/** The answers that every kind of question accepts. */
export const NO_VALUE_LABELS = { unknown: 'Unknown', na: 'N/A' };

export const SECTION_LABELS: Record<Section, string> = {
  power: 'Power',
  mounting: 'Mounting',
  network: 'Network',
  access: 'Access',
  hazards: 'Hazards',
};

export const OWNER_LABELS: Record<Owner, string> = {
  client: 'Client',
  electrician: 'Electrician',
  it: 'IT',
  builder: 'Builder',
  us: 'AV installer',
};

export const OWNERS = Object.keys(OWNER_LABELS) as Owner[];
