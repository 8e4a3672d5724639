import type { SectionSamples } from '../sectionSamples';

export const ampSamples: SectionSamples = {};
