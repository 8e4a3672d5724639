import type { SectionSamples } from '../sectionSamples';

export const noteSamples: SectionSamples = {};
