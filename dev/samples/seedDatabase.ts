import { range } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { installCatalog } from '@/lib/catalog/installCatalog';
import type { Repository } from '@/lib/db/repository';
import type { ProjectData } from '@/lib/db/tables';
import { insertProjectData } from '@/lib/projects/projectData';
import { devOptions } from '../options';
import { buildSampleJob, generateJob, SAMPLE_JOB_NAMES } from './jobs';
import { savePhotoFiles } from './photoFiles';
import { createRandom } from './random';

function buildJobs(): ProjectData[] {
  const random = createRandom(devOptions.randomSeed);
  const generateSizedJob = (name: string, cableRowCount: number): ProjectData =>
    generateJob(name, { cableRowCount, random }, randomUUID);

  switch (devOptions.seed) {
    case 'none':
      return [];
    case 'small':
      return [generateSizedJob('Small job', 50)];
    case 'large':
      return [generateSizedJob('Large job', 500)];
    case 'huge':
      return [generateSizedJob('Large job', 5_000)];
    case 'many':
      return range(200).map((index) => generateSizedJob(`Job ${index + 1}`, 10));
    default:
      return SAMPLE_JOB_NAMES.map((jobName) => buildSampleJob(jobName, randomUUID));
  }
}

export async function seedDatabase(repository: Repository): Promise<void> {
  await installCatalog(repository);
  const jobs = buildJobs();
  if (jobs.length === 0) return;
  await savePhotoFiles(jobs.flatMap((job) => job.photos));
  await repository.write(async (transaction) => {
    for (const job of jobs) await insertProjectData(transaction, job);
  });
}
