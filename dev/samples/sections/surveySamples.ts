import type { SectionSamples } from '../sectionSamples';

export const surveySamples: SectionSamples = {};
