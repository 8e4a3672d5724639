import { generateCables } from '@/dev/samples/cables/generateCables';
import { createRandom } from '@/dev/samples/random';
import { findRepeatedLabelIds } from '@/lib/cables/labels';
import { createTestJob } from '../support/memoryRepository';

describe('a generated job', () => {
  const job = createTestJob();
  job.getRoomId('Room 101');
  generateCables(job, { cableRowCount: 500, random: createRandom(1) });

  it('has exactly the requested number of rows', () => {
    expect(job.data.cableRuns).toHaveLength(500);
  });

  it('repeats no label', () => {
    expect(findRepeatedLabelIds(job.data.cableRuns).size).toBe(0);
  });
});
