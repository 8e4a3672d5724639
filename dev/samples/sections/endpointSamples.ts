import type { SectionSamples } from '../sectionSamples';

export const endpointSamples: SectionSamples = {};
