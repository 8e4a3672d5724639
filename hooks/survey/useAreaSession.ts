import { noop } from 'es-toolkit';
import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDatabase } from '@/hooks/useDatabase';
import { useProject, useProjectStore } from '@/hooks/useProject';
import type { Transaction } from '@/lib/db/repository';
import type { AnswerValue } from '@/lib/survey/answers';
import type { Area } from '@/lib/survey/area';
import {
  findNextUnanswered,
  getStoredPosition,
  savePosition,
  START_POSITION,
} from '@/lib/survey/pages';
import type { Page, Position } from '@/lib/survey/pages';
import type { Question } from '@/lib/survey/questions';
import { getSurveySettings } from '@/lib/survey/settings';
import { saveAnswer, saveAnswerNote } from '@/lib/survey/writeAnswers';
import type { ProjectUnit } from '@/lib/units/length';

/** What a question card needs to store its answer. It keeps its identity between renders. */
export interface AnswerRecorder {
  unit: ProjectUnit;
  /** Makes `question` the one that "Next unanswered" continues from. */
  setCurrentQuestion(question: Question): void;
  saveValue(transaction: Transaction, question: Question, value: AnswerValue): Promise<void>;
  saveNote(transaction: Transaction, question: Question, text: string): Promise<void>;
}

/** The position to scroll to. Each jump creates a new object. */
export interface JumpTarget extends Position {
  shouldFocus?: boolean;
}

export interface AreaSession {
  target: JumpTarget;
  recorder: AnswerRecorder;
  showPage(page: Page): void;
  showNextUnanswered(): void;
}

/** Tracks and stores the position within one area. Key the calling component by the area's id. */
export function useAreaSession(area: Area, initialPosition: Position | undefined): AreaSession {
  const { id: areaId, roomId } = area;
  const { id: projectId, lengthUnit: unit } = useProject();
  const { repository } = useDatabase();
  const store = useProjectStore();
  const [target, setTarget] = useState<JumpTarget>(
    () =>
      initialPosition ??
      getStoredPosition(getSurveySettings(store.getState().surveySettings), areaId) ??
      START_POSITION,
  );
  const positionRef = useRef<Position>(target);

  const recorder = useMemo((): AnswerRecorder => {
    const getPosition = ({ id }: Question): Position => ({
      page: positionRef.current.page,
      questionId: id,
    });
    return {
      unit,
      setCurrentQuestion(question) {
        positionRef.current = getPosition(question);
      },
      async saveValue(transaction, question, value) {
        await saveAnswer(transaction, { projectId, roomId }, question, value, unit);
        await savePosition(transaction, projectId, areaId, getPosition(question));
      },
      async saveNote(transaction, question, text) {
        await saveAnswerNote(transaction, { projectId, roomId }, question, text);
        await savePosition(transaction, projectId, areaId, getPosition(question));
      },
    };
  }, [projectId, areaId, roomId, unit]);

  function jumpTo(nextTarget: JumpTarget): void {
    Keyboard.dismiss();
    positionRef.current = nextTarget;
    setTarget(nextTarget);
    // A failure is not shown, so that the survey can still be read on a full phone.
    repository
      .write((transaction) => savePosition(transaction, projectId, areaId, nextTarget))
      .catch(noop);
  }

  return {
    target,
    recorder,
    showPage: (nextPage) => jumpTo({ page: nextPage, questionId: null }),
    showNextUnanswered() {
      const position = findNextUnanswered(area, positionRef.current);
      if (position) jumpTo({ ...position, shouldFocus: true });
    },
  };
}
