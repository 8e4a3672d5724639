import { useCallback, useMemo, useState } from 'react';
import { useCatalog } from '@/hooks/useCatalog';
import { useLengthUnit } from '@/hooks/useProject';
import { isAnswered } from '@/lib/schedule/answers';
import { guessLayout } from '@/lib/schedule/guessLayout';
import { listColumns } from '@/lib/schedule/layout';
import type { ScheduleColumn, ScheduleLayout } from '@/lib/schedule/layout';
import { INITIAL_DEFAULTS } from '@/lib/schedule/planImport';
import type { RowDefaults } from '@/lib/schedule/planImport';
import type { Answer, Answers, Question } from '@/lib/schedule/questions';
import { readSchedule } from '@/lib/schedule/readSchedule';
import type { Schedule } from '@/lib/schedule/readSchedule';
import type { ScheduleTable } from '@/lib/schedule/table';

export interface ImportSession {
  table: ScheduleTable;
  layout: ScheduleLayout;
  columns: ScheduleColumn[];
  schedule: Schedule;
  answers: Answers;
  defaults: RowDefaults;
  openQuestions: Question[];
  /** The user has corrected or answered something that leaving would lose. */
  isDirty: boolean;
  setLayout(layout: ScheduleLayout): void;
  /** Keeps its identity, for memoized rows. */
  setAnswer(questionId: string, answer: Answer): void;
  patchDefaults(patch: Partial<RowDefaults>): void;
}

export function useImportSession(table: ScheduleTable): ImportSession {
  const unit = useLengthUnit();
  // Fixed at the start: adding an entry to answer a question would otherwise remove that question.
  const [catalog] = useState(useCatalog());
  const [guessedLayout] = useState(() => guessLayout(table, catalog));
  const [layout, setLayout] = useState(guessedLayout);
  const [answers, setAnswers] = useState<Answers>({});
  const [defaults, setDefaults] = useState(INITIAL_DEFAULTS);

  const columns = useMemo(
    () => listColumns(table, layout.headerIndex),
    [table, layout.headerIndex],
  );
  const schedule = useMemo(
    () => readSchedule(table, layout, { catalog, unit }),
    [table, layout, catalog, unit],
  );
  const setAnswer = useCallback<ImportSession['setAnswer']>(
    (questionId, answer) => setAnswers((current) => ({ ...current, [questionId]: answer })),
    [],
  );

  return {
    table,
    layout,
    columns,
    schedule,
    answers,
    defaults,
    openQuestions: schedule.questions.filter(
      (question) => !isAnswered(question, answers[question.id], unit),
    ),
    isDirty:
      layout !== guessedLayout || defaults !== INITIAL_DEFAULTS || Object.keys(answers).length > 0,
    setLayout,
    setAnswer,
    patchDefaults: (patch) => setDefaults((current) => ({ ...current, ...patch })),
  };
}
