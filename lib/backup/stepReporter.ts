import { throwIfCancelled } from '@/lib/tasks/task';
import type { TaskControl } from '@/lib/tasks/task';

/** Returns a function to call before each of `total` steps. It throws once the task is cancelled. */
export function createStepReporter(control: TaskControl, total: number): (message: string) => void {
  let completed = 0;
  return (message) => {
    throwIfCancelled(control);
    control.onProgress({ message, completed, total });
    completed += 1;
  };
}
