import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { useOverlays } from '@/hooks/useOverlays';
import { describeError } from '@/lib/errors';
import type { TaskControl, TaskProgress } from '@/lib/tasks/task';

const INITIAL_PROGRESS: TaskProgress = { message: 'Starting', completed: 0, total: 1 };

interface TaskRequest<Result> {
  title: string;
  /** Shown with Retry when the error has no message of its own for the user. */
  failureMessage: string;
  execute(control: TaskControl): Promise<Result>;
  /** Called once the progress sheet has closed, so it may open another sheet. */
  onDone(result: Result): void;
}

export interface TaskState {
  title: string;
  /** A store, so that progress does not re-render the screen that runs the task. */
  progressStore: StoreApi<TaskProgress>;
  /** Set when the work has ended. The sheet closes, then calls it. */
  finish?(): void;
}

export interface LongTask {
  state: TaskState | null;
  /** Does nothing while another request is running. */
  run<Result>(request: TaskRequest<Result>): Promise<void>;
  /** Cancels any unfinished work and clears `state`. */
  dismiss(): void;
}

/** Runs long work with progress, Cancel and Retry. Render a `ProgressSheet` for the result. */
export function useLongTask(): LongTask {
  const { showToast } = useOverlays();
  const [state, setState] = useState<TaskState | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run<Result>(request: TaskRequest<Result>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (patch: Partial<TaskState>): void => {
      if (!signal.aborted) setState((current) => current && { ...current, ...patch });
    };

    const progressStore = createStore(() => INITIAL_PROGRESS);
    setState({ title: request.title, progressStore });
    try {
      const result = await request.execute({
        signal,
        onProgress: (progress) => progressStore.setState(progress),
      });
      updateState({ finish: () => request.onDone(result) });
    } catch (error) {
      const message = describeError(error, request.failureMessage);
      const action = { label: 'Retry', onPress: () => run(request) };
      updateState({ finish: () => showToast({ message, isError: true, action }) });
    }
  }

  function dismiss(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState(null);
  }

  return { state, run, dismiss };
}
