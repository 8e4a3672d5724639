import { throwIfCancelled } from '@/lib/tasks/task';
import type { TaskControl } from '@/lib/tasks/task';

/** Each report renders the screen, and a backup can have thousands of steps. */
const MAX_REPORT_COUNT = 100;

/** Returns a function to call before each of `total` steps. It throws once the task is cancelled. */
export function createStepReporter(control: TaskControl, total: number): (message: string) => void {
  const stepsPerReport = Math.ceil(total / MAX_REPORT_COUNT);
  let completed = 0;
  return (message) => {
    throwIfCancelled(control);
    if (completed % stepsPerReport === 0) control.onProgress({ message, completed, total });
    completed += 1;
  };
}
