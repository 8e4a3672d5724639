import type { JobBuilder } from './jobBuilder';
import type { Random } from './random';

export type SampleJobName = 'church' | 'meetingRooms' | 'schoolHall';

export interface GeneratorOptions {
  /** The job's size. Every section adds rows in proportion to it. */
  cableRowCount: number;
  random: Random;
}

/** One section's rows for each sample job, and for a generated job of any size. */
export type SectionSamples = Partial<Record<SampleJobName, (job: JobBuilder) => void>> & {
  generate?(job: JobBuilder, options: GeneratorOptions): void;
};
