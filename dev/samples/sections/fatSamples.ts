import type { SectionSamples } from '../sectionSamples';

export const fatSamples: SectionSamples = {};
