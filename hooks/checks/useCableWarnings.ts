import memoizeOne from 'memoize-one';
import { useCables } from '@/hooks/cables/useCables';
import { useCatalog } from '@/hooks/useCatalog';
import { useProjectRows } from '@/hooks/useProject';
import { checkProjectCables } from '@/lib/checks/checkProject';
import type { WarningsByCableId } from '@/lib/checks/checkProject';

// Shared, so that the Cable List reuses what the Hub has just computed.
const getWarnings = memoizeOne(checkProjectCables);

/** Returns the open project's unaccepted warnings. Call it once per list, not per row. */
export function useCableWarnings(): WarningsByCableId {
  return getWarnings(useCables(), useProjectRows('surveyAnswers'), useCatalog());
}
