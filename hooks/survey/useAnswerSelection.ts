import { startTransition, useOptimistic } from 'react';
import { useWrite } from '@/hooks/useWrite';
import { toSelectedValue } from '@/lib/survey/answers';
import type { Question } from '@/lib/survey/questions';
import type { AnswerRecorder } from './useAreaSession';

interface AnswerSelection {
  selectedKey: string | null;
  /** Selects `key`, or clears the answer when it is already selected. */
  toggleKey(key: string, undoMessage?: string): void;
}

/** Shows a tap at once, and falls back to `storedKey` if its write fails. */
export function useAnswerSelection(
  question: Question,
  storedKey: string | null,
  recorder: AnswerRecorder,
): AnswerSelection {
  const write = useWrite();
  const [selectedKey, setSelectedKey] = useOptimistic(storedKey);

  function toggleKey(key: string, undoMessage?: string): void {
    const nextKey = key === selectedKey ? null : key;
    const value = toSelectedValue(question, nextKey);
    recorder.setCurrentQuestion(question);
    startTransition(async () => {
      setSelectedKey(nextKey);
      await write((transaction) => recorder.saveValue(transaction, question, value), {
        undoMessage,
      });
    });
  }

  return { selectedKey, toggleKey };
}
