export interface TaskProgress {
  /** What is happening now, in the user's words. */
  message: string;
  completed: number;
  total: number;
}

/** What long work receives, so that it can show progress and be cancelled. */
export interface TaskControl {
  signal: AbortSignal;
  onProgress(progress: TaskProgress): void;
}

export function throwIfCancelled({ signal }: Pick<TaskControl, 'signal'>): void {
  if (signal.aborted) throw new Error('The task was cancelled');
}
