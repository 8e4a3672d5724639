import { useMemo } from 'react';
import { useCatalog } from '@/hooks/useCatalog';
import { useProjectStore } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { describeCables } from '@/lib/cableList/wording';
import {
  applyBulkChange,
  duplicateCable,
  moveCables,
  saveOwnOrder,
} from '@/lib/cableList/writeCableList';
import type { Cable, CableDesign, CableRun } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';
import { addCables, deleteCables } from '@/lib/cables/writeCables';
import { listIds } from '@/lib/db/rows';

/** Each write offers Undo, and resolves to whether it committed. */
interface CableWrites {
  addCables(designs: readonly CableDesign[]): Promise<boolean>;
  duplicateCable(cable: Cable): Promise<boolean>;
  updateCables(cables: readonly Cable[], patch: Partial<CableDesign>): Promise<boolean>;
  moveCables(cables: readonly Cable[], nextId: string | null): Promise<boolean>;
  saveOwnOrder(cables: readonly Cable[]): Promise<boolean>;
  deleteCables(cables: readonly Cable[]): Promise<boolean>;
}

export function useCableWrites(): CableWrites {
  const write = useWrite();
  const catalog = useCatalog();
  const store = useProjectStore();
  return useMemo<CableWrites>(() => {
    const projectId = store.getState().project.id;
    // Called inside a transaction, when the store holds the result of every earlier write.
    const getRuns = (): readonly CableRun[] => store.getState().cableRuns;
    return {
      addCables: (designs) =>
        write((transaction) => addCables(transaction, projectId, designs), {
          undoMessage: `Added ${describeCables(designs)}`,
        }),
      duplicateCable: (cable) =>
        write((transaction) => duplicateCable(transaction, getRuns(), cable), {
          undoMessage: `Duplicated ${formatLabel(cable)}`,
        }),
      updateCables: (cables, patch) =>
        write((transaction) => applyBulkChange(transaction, cables, patch, catalog), {
          undoMessage: `Changed ${describeCables(cables)}`,
        }),
      moveCables: (cables, nextId) =>
        write(
          (transaction) => moveCables(transaction, getRuns(), new Set(listIds(cables)), nextId),
          { undoMessage: `Moved ${describeCables(cables)}` },
        ),
      saveOwnOrder: (cables) =>
        write((transaction) => saveOwnOrder(transaction, getRuns(), listIds(cables)), {
          undoMessage: 'Saved as your own order',
        }),
      deleteCables: (cables) =>
        write((transaction) => deleteCables(transaction, listIds(cables)), {
          undoMessage: `Deleted ${describeCables(cables)}`,
        }),
    };
  }, [write, catalog, store]);
}
