import dayjs from 'dayjs';
import type { Project, ProjectData } from '@/lib/db/tables';
import { createJobBuilder } from './jobBuilder';
import type { JobBuilder } from './jobBuilder';
import { ampSamples } from './sections/ampSamples';
import { cableSamples } from './sections/cableSamples';
import { endpointSamples } from './sections/endpointSamples';
import { fatSamples } from './sections/fatSamples';
import { noteSamples } from './sections/noteSamples';
import { photoSamples } from './sections/photoSamples';
import { rackSamples } from './sections/rackSamples';
import { roomSamples } from './sections/roomSamples';
import { routeSamples } from './sections/routeSamples';
import { standardSamples } from './sections/standardSamples';
import { surveySamples } from './sections/surveySamples';
import { switchSamples } from './sections/switchSamples';
import type { GeneratorOptions, SampleJobName } from './sectionSamples';

/** In dependency order: a section may refer to the rows of those before it. */
const SECTION_SAMPLES = [
  roomSamples,
  cableSamples,
  standardSamples,
  surveySamples,
  photoSamples,
  rackSamples,
  ampSamples,
  endpointSamples,
  switchSamples,
  routeSamples,
  noteSamples,
  fatSamples,
];

type JobDetails = Omit<Project, 'id' | 'createdAt' | 'updatedAt'> & { ageInDays: number };

const SAMPLE_JOBS: Record<SampleJobName, JobDetails> = {
  church: {
    name: 'Riverside Church',
    client: 'Riverside Parish',
    site: '14 Mill Lane',
    jobNo: 'J-2041',
    lengthUnit: 'ft',
    ageInDays: 0,
  },
  meetingRooms: {
    name: 'Level 2 meeting rooms',
    client: 'Harbour Insurance',
    site: 'Pier House',
    jobNo: 'J-2038',
    lengthUnit: 'm',
    ageInDays: 1,
  },
  schoolHall: {
    name: 'School hall PA',
    client: 'Eastfield Academy',
    site: 'Main building',
    jobNo: null,
    lengthUnit: 'm',
    ageInDays: 4,
  },
};

export const SAMPLE_JOB_NAMES = Object.keys(SAMPLE_JOBS) as SampleJobName[];

function startJob({ ageInDays, ...details }: JobDetails, createId: () => string): JobBuilder {
  const updatedAt = dayjs().subtract(ageInDays, 'day').toISOString();
  return createJobBuilder(
    { ...details, id: createId(), createdAt: updatedAt, updatedAt },
    createId,
  );
}

export function buildSampleJob(jobName: SampleJobName, createId: () => string): ProjectData {
  const job = startJob(SAMPLE_JOBS[jobName], createId);
  for (const section of SECTION_SAMPLES) section[jobName]?.(job);
  return job.data;
}

export function generateJob(
  name: string,
  options: GeneratorOptions,
  createId: () => string,
): ProjectData {
  const job = startJob(
    { name, client: 'Example Campus', site: null, jobNo: null, lengthUnit: 'ft', ageInDays: 0 },
    createId,
  );
  for (const section of SECTION_SAMPLES) section.generate?.(job, options);
  return job.data;
}
