import type { SectionSamples } from '../sectionSamples';

export const cableSamples: SectionSamples = {};
