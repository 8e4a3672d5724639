import { loadAsync } from 'expo-font';
import { useCallback } from 'react';
import { openGlobalStore } from '@/lib/db/liveStores';
import { openRepository } from '@/lib/openRepository';
import type { Services } from '@/lib/services';
import { FONT_ASSETS } from '@/theme/typography';
import { useAsyncValue } from './useAsyncValue';
import type { AsyncValue } from './useAsyncValue';
import type { Database } from './useDatabase';

async function launchApp(services: Services): Promise<Database> {
  // Neither of these may keep users from their projects by failing.
  const sideTasks = Promise.allSettled([
    loadAsync(FONT_ASSETS),
    services.exporter.deleteTemporaryFiles(),
  ]);
  const repository = await openRepository(services);
  const globalStore = await openGlobalStore(repository);
  await sideTasks;
  return { repository, globalStore };
}

export function useLaunch(services: Services): AsyncValue<Database> {
  return useAsyncValue(useCallback(() => launchApp(services), [services]));
}
