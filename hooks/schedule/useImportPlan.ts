import { useMemo, useRef, useState } from 'react';
import { useCableFormContext } from '@/hooks/cables/useCableFormContext';
import { useCables } from '@/hooks/cables/useCables';
import { useOverlays } from '@/hooks/useOverlays';
import { useProject, useProjectRows } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { planImport } from '@/lib/schedule/planImport';
import type { ImportPlan } from '@/lib/schedule/planImport';
import { summarizePlan } from '@/lib/schedule/planSummary';
import type { PlanSummary } from '@/lib/schedule/planSummary';
import { describeListedLabels } from '@/lib/schedule/wording';
import { writeImport } from '@/lib/schedule/writeImport';
import type { LabelMatches } from '@/lib/schedule/writeImport';
import { formatCount } from '@/lib/text/phrases';
import type { ImportSession } from './useImportSession';

interface PlannedImport {
  plan: ImportPlan;
  summary: PlanSummary;
  isImporting: boolean;
  /** Imports, after asking what to do with any labels that the list already has. */
  requestImport(): void;
}

export function useImportPlan(
  { schedule, answers, defaults }: ImportSession,
  onImported: () => void,
): PlannedImport {
  const project = useProject();
  const write = useWrite();
  const { showDialog } = useOverlays();
  // Fixed at mount, so that the import's own write does not plan every row again.
  const [context] = useState({
    ...useCableFormContext(),
    existingCables: useCables(),
    rooms: useProjectRows('rooms'),
  });
  const plan = useMemo(
    () => planImport(schedule, answers, defaults, context),
    [schedule, answers, defaults, context],
  );
  const summary = useMemo(() => summarizePlan(plan, context), [plan, context]);
  const [isImporting, setIsImporting] = useState(false);
  // A ref as well, because a second tap can arrive before the state has rendered.
  const isImportingRef = useRef(false);

  async function importCables(replacedCables?: LabelMatches): Promise<void> {
    if (isImportingRef.current) return;
    isImportingRef.current = true;
    setIsImporting(true);
    const isCommitted = await write(
      (transaction) => writeImport(transaction, project.id, plan.cables, replacedCables),
      { undoMessage: `Imported ${formatCount(summary.pieceCount, 'cable')}` },
    );
    if (isCommitted) return onImported();
    isImportingRef.current = false;
    setIsImporting(false);
  }

  function askAboutLabels(): void {
    const { labelMatches } = summary;
    showDialog({
      title: describeListedLabels(labelMatches.size),
      message:
        'Replacing makes those cables exactly as the review shows them. They keep their place, routes and bench progress.',
      actions: [
        { label: 'Replace them', onPress: () => importCables(labelMatches) },
        { label: 'Add as new cables', onPress: () => importCables() },
      ],
    });
  }

  const requestImport = summary.labelMatches.size > 0 ? askAboutLabels : () => importCables();
  return { plan, summary, isImporting, requestImport };
}
