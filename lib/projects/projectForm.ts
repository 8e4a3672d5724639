import { z } from 'zod';
import type { Transaction } from '@/lib/db/repository';
import type { Project } from '@/lib/db/tables';
import { createOptionalTextField, createRequiredTextField } from '@/lib/forms/fields';
import type { ProjectUnit } from '@/lib/units/length';

export const projectFormSchema = z.object({
  name: createRequiredTextField('Give the project a name.'),
  client: createOptionalTextField(),
  site: createOptionalTextField(),
  jobNo: createOptionalTextField(),
  lengthUnit: z.enum(['ft', 'm']),
});

export function toProjectFormValues(
  project: Project | undefined,
  defaultLengthUnit: ProjectUnit,
): z.input<typeof projectFormSchema> {
  return {
    name: project?.name ?? '',
    client: project?.client ?? '',
    site: project?.site ?? '',
    jobNo: project?.jobNo ?? '',
    lengthUnit: project?.lengthUnit ?? defaultLengthUnit,
  };
}

export async function saveProject(
  transaction: Transaction,
  storedProject: Project | undefined,
  values: z.output<typeof projectFormSchema>,
): Promise<Project> {
  const now = new Date().toISOString();
  const identity = storedProject ?? { id: transaction.createId(), createdAt: now, updatedAt: now };
  const project = { ...identity, ...values };
  await transaction.saveRows('projects', [project]);
  return project;
}
