import { startTransition, useOptimistic } from 'react';
import { useWrite } from '@/hooks/useWrite';
import { getAnswerKey, toSelectedValue } from '@/lib/survey/answers';
import type { SurveyItem } from '@/lib/survey/area';
import type { AnswerRecorder } from './useAreaSession';

interface AnswerSelection {
  selectedKey: string | null;
  /** Selects `key`. If it is selected already, this confirms a copied answer and clears any other. */
  toggleKey(key: string, undoMessage?: string): void;
}

/** Shows a tap at once, and falls back to the stored answer if its write fails. */
export function useAnswerSelection(
  { question, answer }: SurveyItem,
  recorder: AnswerRecorder,
): AnswerSelection {
  const write = useWrite();
  // Typed text is no key, even when it reads "unknown".
  const hasTypedText = question.kind === 'text' && answer?.state === 'answered';
  const [selectedKey, setSelectedKey] = useOptimistic(hasTypedText ? null : getAnswerKey(answer));

  function toggleKey(key: string, undoMessage?: string): void {
    const nextKey = key === selectedKey && !answer?.copied ? null : key;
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
