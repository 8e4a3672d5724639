import { useMemo } from 'react';
import { useCables } from '@/hooks/cables/useCables';
import { useCatalog } from '@/hooks/useCatalog';
import { useProjectRows } from '@/hooks/useProject';
import { checkProjectCables } from '@/lib/checks/checkProject';
import type { WarningsByCableId } from '@/lib/checks/checkProject';

/** Returns the open project's unaccepted warnings. Call it once per list, not per row. */
export function useCableWarnings(): WarningsByCableId {
  const cables = useCables();
  const surveyAnswers = useProjectRows('surveyAnswers');
  const catalog = useCatalog();
  return useMemo(
    () => checkProjectCables(cables, surveyAnswers, catalog),
    [cables, surveyAnswers, catalog],
  );
}
