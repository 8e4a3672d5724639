import type { SectionRenderer } from '../section';
import type { SectionKey } from '../sectionRegistry';
import { ampsSection } from './ampsSection';
import { cablesSection } from './cablesSection';
import { endpointsSection } from './endpointsSection';
import { fatSection } from './fatSection';
import { notesSection } from './notesSection';
import { partsSection } from './partsSection';
import { photosSection } from './photosSection';
import { rackSection } from './rackSection';
import { routingSection } from './routingSection';
import { standardsSection } from './standardsSection';
import { surveySection } from './surveySection';
import { switchesSection } from './switchesSection';

export const SECTION_RENDERERS: Record<SectionKey, SectionRenderer> = {
  cables: cablesSection,
  parts: partsSection,
  survey: surveySection,
  rack: rackSection,
  routing: routingSection,
  amps: ampsSection,
  endpoints: endpointsSection,
  switches: switchesSection,
  fat: fatSection,
  notes: notesSection,
  standards: standardsSection,
  photos: photosSection,
};
