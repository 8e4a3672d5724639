// Prints sections of a sample job without building the app:
//   npx tsx dev/tools/printSampleReport.ts [section ...] [--job church] [--paper a4] [--webkit]
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { SECTION_KEYS } from '@/lib/report/sectionRegistry';
import { buildSampleJob, SAMPLE_JOB_NAMES } from '../samples/jobs';
import { SAMPLE_HEADER } from '../samples/reportHeader';
import { printOnNode } from './printOnNode';

const OUTPUT_DIRECTORY = 'screens';

async function printSampleReport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      job: { type: 'string', default: 'church' },
      paper: { type: 'string', default: 'letter' },
      webkit: { type: 'boolean' },
    },
  });
  const data = buildSampleJob(z.enum(SAMPLE_JOB_NAMES).parse(values.job), randomUUID);
  const sectionKeys = z.array(z.enum(SECTION_KEYS)).parse(positionals);
  const bytes = await printOnNode(data, values.webkit ? 'webkit' : 'chromium', {
    ...SAMPLE_HEADER,
    sectionKeys: sectionKeys.length > 0 ? sectionKeys : SECTION_KEYS,
    paper: z.enum(['letter', 'a4']).parse(values.paper),
  });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/report.pdf`, bytes);
  console.log(`Wrote ${OUTPUT_DIRECTORY}/report.pdf`);
}

// The open Chromium would keep the process alive.
void printSampleReport().then(() => process.exit());
