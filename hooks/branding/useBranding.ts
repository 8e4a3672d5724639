import { useGlobalRows } from '@/hooks/useDatabase';
import { EMPTY_BRANDING } from '@/lib/branding/branding';
import type { Branding } from '@/lib/branding/branding';

export function useBranding(): Branding {
  return useGlobalRows('brandingHeaders')[0] ?? EMPTY_BRANDING;
}
