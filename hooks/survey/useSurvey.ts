import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useProjectSelector, useProjectTables } from '@/hooks/useProject';
import { buildArea, SITE_AREA_ID, SURVEY_TABLES } from '@/lib/survey/area';
import type { Area } from '@/lib/survey/area';
import { arePhotosAllowed, buildSurvey } from '@/lib/survey/survey';
import type { Survey } from '@/lib/survey/survey';

export function useSurvey(): Survey {
  const tables = useProjectTables(SURVEY_TABLES);
  return useMemo(() => buildSurvey(tables), [tables]);
}

const DEBOUNCE_MS = 500;

/** With `isDebounced`, a run of keystrokes re-evaluates all the rooms only at its start and end. */
export function useDebouncedSurvey(isDebounced: boolean): Survey {
  const liveTables = useProjectTables(SURVEY_TABLES);
  const [debouncedTables, setDebouncedTables] = useState(liveTables);
  const updateTables = useMemo(
    () => debounce(setDebouncedTables, DEBOUNCE_MS, { edges: ['leading', 'trailing'] }),
    [],
  );

  useEffect(() => {
    if (isDebounced) updateTables(liveTables);
  }, [isDebounced, liveTables, updateTables]);
  useEffect(() => updateTables.cancel, [updateTables]);

  const tables = isDebounced ? debouncedTables : liveTables;
  return useMemo(() => buildSurvey(tables), [tables]);
}

/** Evaluates one area only. Returns null for a room that is not in the survey. */
export function useArea(areaId: string): Area | null {
  const tables = useProjectTables(SURVEY_TABLES);
  return useMemo(() => {
    if (areaId === SITE_AREA_ID) return buildArea(tables, null);
    const room = tables.rooms.find(({ id, surveyed }) => surveyed && id === areaId);
    return room ? buildArea(tables, room) : null;
  }, [tables, areaId]);
}

export function useArePhotosAllowed(): boolean {
  return useProjectSelector((data) => arePhotosAllowed(data.surveyAnswers));
}
