import { useMemo } from 'react';
import { useCatalog } from '@/hooks/useCatalog';
import { useLengthUnit, useProjectRows, useProjectTables } from '@/hooks/useProject';
import type { CableFormContext } from '@/lib/cables/cableValues';
import { createLabelProposer } from '@/lib/cables/labelProposal';
import { STANDARDS_TABLE_NAMES } from '@/lib/standards/standards';

export function useCableFormContext(): CableFormContext {
  const catalog = useCatalog();
  const unit = useLengthUnit();
  const standardsRows = useProjectTables(STANDARDS_TABLE_NAMES);
  const cableRuns = useProjectRows('cableRuns');
  return useMemo(
    () => ({
      catalog,
      unit,
      standardsRows,
      proposeLabel: createLabelProposer(cableRuns, standardsRows, catalog),
    }),
    [catalog, unit, standardsRows, cableRuns],
  );
}
