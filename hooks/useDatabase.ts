import { createContext } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand';
import type { Repository } from '@/lib/db/repository';
import type { GlobalData, GlobalTableName } from '@/lib/db/tables';
import { useRequiredContext } from './useRequiredContext';

export interface Database {
  repository: Repository;
  globalStore: StoreApi<GlobalData>;
}

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}

/** Returns the live rows of a table that no project owns. */
export function useGlobalRows<Name extends GlobalTableName>(table: Name): GlobalData[Name] {
  return useStore(useDatabase().globalStore, (data) => data[table]);
}
