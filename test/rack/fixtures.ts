import { toMilliamps } from '@/lib/rack/current';
import { toMicrometres } from '@/lib/units/length';
import { createTestJob } from '../support/memoryRepository';

/** Starts a job with one gear row per entry. Each is 1 RU with screws and a C13 unless overridden. */
export function createRackJob(overridesPerGear: object[]) {
  const job = createTestJob();
  overridesPerGear.forEach((overrides, sortOrder) =>
    job.addRow('gear', {
      name: `Item ${sortOrder + 1}`,
      ru: 1,
      depth: toMicrometres(10, 'in'),
      depthUnit: 'in',
      plug: 'C13',
      plugCount: 1,
      rackScrews: true,
      drawA: 1000,
      sortOrder,
      ...overrides,
    }),
  );
  return job;
}

export const buildDraws = (...draws: number[]) =>
  draws.map((amps) => ({ drawA: toMilliamps(amps) }));

export const buildDepth = (value: number, depthUnit) => ({
  depth: toMicrometres(value, depthUnit),
  depthUnit,
});
