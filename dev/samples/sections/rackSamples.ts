import type { SectionSamples } from '../sectionSamples';

export const rackSamples: SectionSamples = {};
