/** What a column can hold. Each label is also the heading that a saved schedule gives it. */
export const FIELD_LABELS = {
  label: 'Label',
  cable: 'Cable',
  quantity: 'Quantity',
  length: 'Length',
  endA: 'End A',
  endB: 'End B',
  from: 'From',
  to: 'To',
  note: 'Note',
  jacket: 'Jacket',
  collar: 'Collar',
  heatshrinkA: 'Heatshrink A',
  heatshrinkB: 'Heatshrink B',
  genderA: 'Gender A',
  genderB: 'Gender B',
  unit: 'Length unit',
  inches: 'Inches after feet',
  bought: 'Bought',
  estimated: 'Estimated',
  throughVoid: 'Through a void',
  numberEachPiece: 'Number each piece',
  acceptedWarnings: 'Accepted warnings',
};

export type ScheduleField = keyof typeof FIELD_LABELS;

export const MAIN_FIELDS: ScheduleField[] = ['cable', 'quantity', 'length', 'endA', 'endB'];

/** The text of one row by field. A field with no column is empty. */
export type GetCellText = (field: ScheduleField) => string;
