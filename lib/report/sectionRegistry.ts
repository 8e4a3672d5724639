// The Hub and Export read this, so it must not import a renderer.
import { sumBy } from 'es-toolkit';
import type { ProjectData } from '@/lib/db/tables';
import { countStandards } from '@/lib/standards/standards';
import { countPrintedAreas } from '@/lib/survey/survey';
import { formatCount } from '@/lib/text/phrases';

interface SectionEntry {
  title: string;
  /** The singular noun for what `getCount` counts. */
  countNoun: string;
  /** Export leaves out a section whose count is 0. */
  getCount(data: ProjectData): number;
}

const countCables = (data: ProjectData): number => sumBy(data.cableRuns, (run) => run.quantity);

/** In print order. */
export const REPORT_SECTIONS = {
  cables: { title: 'Cable pull list', countNoun: 'cable', getCount: countCables },
  parts: { title: 'Parts list', countNoun: 'cable', getCount: countCables },
  survey: { title: 'Site survey', countNoun: 'area', getCount: countPrintedAreas },
  rack: { title: 'Rack plan', countNoun: 'item', getCount: (data) => data.gear.length },
  routing: { title: 'Signal routing', countNoun: 'route', getCount: (data) => data.routes.length },
  amps: { title: 'Amplifiers', countNoun: 'amp', getCount: (data) => data.amps.length },
  endpoints: {
    title: 'Endpoints',
    countNoun: 'endpoint',
    getCount: (data) => data.endpoints.length,
  },
  switches: {
    title: 'Network switches',
    countNoun: 'unit',
    getCount: (data) => data.switches.length,
  },
  fat: {
    title: 'Acceptance test (FAT)',
    countNoun: 'check',
    getCount: (data) => data.fatItems.length,
  },
  notes: {
    title: 'Notes and returns',
    countNoun: 'item',
    getCount: (data) => data.notes.length + data.returnItems.length,
  },
  standards: {
    title: 'Standards',
    countNoun: 'rule',
    getCount: countStandards,
  },
  photos: { title: 'Photos', countNoun: 'photo', getCount: (data) => data.photos.length },
} satisfies Record<string, SectionEntry>;

export type SectionKey = keyof typeof REPORT_SECTIONS;

export const SECTION_KEYS = Object.keys(REPORT_SECTIONS) as SectionKey[];

export function listFilledSectionKeys(data: ProjectData): SectionKey[] {
  return SECTION_KEYS.filter((key) => REPORT_SECTIONS[key].getCount(data) > 0);
}

export function describeSectionCount(key: SectionKey, data: ProjectData): string {
  const { getCount, countNoun } = REPORT_SECTIONS[key];
  return formatCount(getCount(data), countNoun);
}
