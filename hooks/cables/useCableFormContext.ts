import { useMemo, useState } from 'react';
import { useCatalog } from '@/hooks/useCatalog';
import { useLengthUnit, useProjectRows, useProjectTables } from '@/hooks/useProject';
import type { CableFormContext } from '@/lib/cables/cableValues';
import { createLabelProposer } from '@/lib/cables/labelProposal';
import { STANDARDS_TABLE_NAMES } from '@/lib/standards/standards';

export function useCableFormContext(): CableFormContext {
  const catalog = useCatalog();
  // Fixed for the life of the form. A tablet's editor stays mounted while the project's unit is
  // changed, and a "65" typed in feet must not then be read as metres.
  const [unit] = useState(useLengthUnit());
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
