// In-memory copies of stored rows. Each commit patches them, so no screen re-reads a table.
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Change, Repository } from './repository';
import {
  applyGlobalChange,
  applyProjectChange,
  loadGlobalData,
  loadProjectData,
} from './snapshots';
import type { GlobalData, ProjectData } from './tables';

/** Call it inside `repository.read`, so that no commit falls between the load and the subscription. */
function createLiveStore<Data>(
  repository: Repository,
  initialData: Data,
  applyChange: (data: Data, change: Change) => Data,
  signal?: AbortSignal,
): StoreApi<Data> {
  const store = createStore(() => initialData);
  const unsubscribe = repository.subscribe((changes) => {
    store.setState((data) => changes.reduce(applyChange, data), true);
  });
  signal?.addEventListener('abort', unsubscribe);
  return store;
}

export function openGlobalStore(repository: Repository): Promise<StoreApi<GlobalData>> {
  return repository.read(async (reader) =>
    createLiveStore(repository, await loadGlobalData(reader), applyGlobalChange),
  );
}

/** Returns null when the project does not exist. The store stays live until `signal` aborts. */
export function openProjectStore(
  repository: Repository,
  projectId: string,
  signal: AbortSignal,
): Promise<StoreApi<ProjectData> | null> {
  return repository.read(async (reader) => {
    const data = await loadProjectData(reader, projectId);
    if (!data || signal.aborted) return null;
    return createLiveStore(repository, data, applyProjectChange, signal);
  });
}
