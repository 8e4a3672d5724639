import type { SectionSamples } from '../sectionSamples';

export const photoSamples: SectionSamples = {};
