import { NO_HEATSHRINK } from '@/lib/cables/cable';
import { createCableFormSchema } from '@/lib/cables/cableForm';
import { createBlankCableValues } from '@/lib/cables/cableValues';
import { createLabelProposer } from '@/lib/cables/labelProposal';
import { COMMON_LEADS } from '@/lib/leads/commonLeads';
import { toLeadValues } from '@/lib/leads/leads';
import { catalog } from '../totals/fixtures';

export function createContext({
  unit = 'ft',
  cables = [],
  standard,
  cableTypeStandards = [],
} = {}) {
  const standards = standard ? [{ ...NO_HEATSHRINK, labelScheme: null, ...standard }] : [];
  const standardsRows = { standards, cableTypeStandards };
  return {
    catalog,
    unit,
    standardsRows,
    proposeLabel: createLabelProposer(cables, standardsRows, catalog),
  };
}

export function findLead(name) {
  return COMMON_LEADS.find((lead) => lead.name === name);
}

/** Returns the valid form values of one 10-unit cable, filled in from `lead`. */
export function buildValues(context, lead = findLead('Mic lead')) {
  return { ...createBlankCableValues(context), ...toLeadValues(lead, context), lengthEach: '10' };
}

export function parseValues(values, context, storedLength) {
  return createCableFormSchema(context, storedLength).parse(values);
}

/** Returns the error messages by field path. */
export function listErrors(values, context) {
  const issues = createCableFormSchema(context).safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}
