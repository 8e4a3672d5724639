import type { SectionSamples } from '../sectionSamples';

export const routeSamples: SectionSamples = {};
