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
import type { ImportUpdates } from '@/lib/schedule/writeImport';
import { formatCount } from '@/lib/text/phrases';
import type { ImportSession } from './useImportSession';

interface PlannedImport {
  plan: ImportPlan;
  summary: PlanSummary;
  /** Null until the import starts. */
  importedPercent: number | null;
  /** Imports, after asking what to do with any labels that the list already has. */
  requestImport(): void;
}

export function useImportPlan(
  { layout, schedule, answers, defaults }: ImportSession,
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
  const [importedPercent, setImportedPercent] = useState<number | null>(null);
  // A ref as well, because a second tap can arrive before the state has rendered.
  const isImportingRef = useRef(false);

  async function importCables(updates?: ImportUpdates): Promise<void> {
    if (isImportingRef.current) return;
    isImportingRef.current = true;
    setImportedPercent(0);
    const onProgress = (fraction: number): void => setImportedPercent(Math.floor(fraction * 100));
    const isCommitted = await write(
      (transaction) => writeImport(transaction, project.id, plan.cables, { updates, onProgress }),
      { undoMessage: `Imported ${formatCount(summary.pieceCount, 'cable')}` },
    );
    if (isCommitted) return onImported();
    isImportingRef.current = false;
    setImportedPercent(null);
  }

  function askAboutLabels(): void {
    const { labelMatches } = summary;
    showDialog({
      title: describeListedLabels(labelMatches.size),
      message:
        'Updating changes only what this schedule has columns for. Those cables keep everything else, bench progress included.',
      actions: [
        { label: 'Update them', onPress: () => importCables({ labelMatches, layout }) },
        { label: 'Add as new cables', onPress: () => importCables() },
      ],
    });
  }

  const requestImport = summary.labelMatches.size > 0 ? askAboutLabels : () => importCables();
  return { plan, summary, importedPercent, requestImport };
}
