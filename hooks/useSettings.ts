import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import type { Settings } from '@/lib/settings/settings';
import { useGlobalRows } from './useDatabase';

export function useSettings(): Settings {
  return useGlobalRows('settings')[0] ?? DEFAULT_SETTINGS;
}
