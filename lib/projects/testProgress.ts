import type { Repository } from '@/lib/db/repository';
import { formatCount } from '@/lib/text/phrases';
import { formatNumber } from '@/lib/units/number';

interface TestProgress {
  cableCount: number;
  testedCount: number;
}

/** Sums in SQL, so that the Projects list never loads a project's cables. */
export async function loadTestProgress(
  repository: Repository,
  projectId: string,
): Promise<TestProgress> {
  return {
    cableCount: await repository.sumColumn('cableRuns', 'quantity', { projectId }),
    testedCount: await repository.sumColumn('cableRuns', 'testedCount', { projectId }),
  };
}

export function describeTestProgress({ cableCount, testedCount }: TestProgress): string {
  if (cableCount === 0) return 'No cables yet';
  return `${formatNumber(testedCount)} of ${formatCount(cableCount, 'cable')} tested`;
}
