import { useMemo } from 'react';
import { useCatalog } from '@/hooks/useCatalog';
import { useProjectRows } from '@/hooks/useProject';
import { createOverlapFinder } from '@/lib/cables/labels';
import { checkCable } from '@/lib/checks/checkCable';
import type { CableWarning } from '@/lib/checks/checkCable';
import { isPlenumRequired } from '@/lib/checks/checkProject';
import type { CableDraft } from '@/lib/checks/rule';
import { readCableRating } from '@/lib/survey/cableRating';

/** Checks an unsaved cable against the open project. `cableId` is null for a new cable. */
export function useDraftWarnings(draft: CableDraft, cableId: string | null): CableWarning[] {
  const cableRuns = useProjectRows('cableRuns');
  const surveyAnswers = useProjectRows('surveyAnswers');
  const catalog = useCatalog();
  const rating = useMemo(() => readCableRating(surveyAnswers), [surveyAnswers]);
  const findOverlap = useMemo(
    () => createOverlapFinder(cableRuns.filter((run) => run.id !== cableId)),
    [cableRuns, cableId],
  );
  return checkCable(draft, catalog, {
    isLabelRepeated: findOverlap(draft) !== undefined,
    isPlenumRequired: isPlenumRequired(draft, rating),
  });
}
