import { memo } from 'react';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { RESULT_LABELS, RESULTS } from '@/lib/fat/results';
import type { ResultCounts } from '@/lib/fat/results';
import { formatNumber } from '@/lib/units/number';
import { ResultBar } from './ResultBar';
import { RESULT_COLORS } from './resultColors';

export const SummaryCard = memo(function SummaryCard(counts: ResultCounts): ReactElement {
  return (
    <Card>
      <FigureRow
        figures={RESULTS.map((result) => ({
          label: RESULT_LABELS[result].status,
          value: formatNumber(counts[result]),
          color: counts[result] > 0 ? RESULT_COLORS[result] : 'quiet',
        }))}
      />
      <ResultBar counts={counts} />
    </Card>
  );
});
