import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';
import { useWrite } from '@/hooks/useWrite';
import { BENCH_STEP_LABELS, formatStepProgress } from '@/lib/bench/progress';
import type { BenchStep } from '@/lib/bench/progress';
import { acceptChange, adjustStepCount, resetProgress } from '@/lib/bench/writeProgress';
import type { Cable } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';

export interface BenchActions {
  /** Offers no Undo: the opposite button is one, and a toast could cover the next tap. */
  adjustCount(cable: Cable, step: BenchStep, increment: number): void;
  /** Marks every piece as done, or none if all already are. */
  toggleAll(cable: Cable, step: BenchStep): void;
  recutCable(cable: Cable): void;
  acceptChange(cable: Cable): void;
}

export function useBenchActions(): BenchActions {
  const write = useWrite();
  return useMemo<BenchActions>(
    () => ({
      adjustCount(cable, step, increment) {
        void impactAsync(ImpactFeedbackStyle.Light);
        void write((transaction) => adjustStepCount(transaction, cable.id, step, increment));
      },

      toggleAll(cable, step) {
        const { id, quantity } = cable;
        const isComplete = cable[step] === quantity;
        const count = formatStepProgress({
          doneCount: isComplete ? 0 : quantity,
          pieceCount: quantity,
        });
        const increment = isComplete ? -quantity : quantity;
        void impactAsync(ImpactFeedbackStyle.Heavy);
        void write((transaction) => adjustStepCount(transaction, id, step, increment), {
          undoMessage: `${formatLabel(cable)}: ${BENCH_STEP_LABELS[step]} ${count}`,
        });
      },

      recutCable: (cable) =>
        write((transaction) => resetProgress(transaction, cable.id), {
          undoMessage: `${formatLabel(cable)} is ready to cut again`,
        }),

      acceptChange: (cable) =>
        write((transaction) => acceptChange(transaction, cable.id), {
          undoMessage: `Accepted the change to ${formatLabel(cable)}`,
        }),
    }),
    [write],
  );
}
