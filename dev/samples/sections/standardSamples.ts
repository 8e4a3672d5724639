import type { SectionSamples } from '../sectionSamples';

export const standardSamples: SectionSamples = {};
