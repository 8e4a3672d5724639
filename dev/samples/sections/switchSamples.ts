import type { SectionSamples } from '../sectionSamples';

export const switchSamples: SectionSamples = {};
