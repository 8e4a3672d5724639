import { useId, useState } from 'react';
import { useDatabase } from '@/hooks/useDatabase';
import type { Transaction } from '@/lib/db/repository';
import { describeSaveError } from '@/lib/errors';

export interface AutosaveOptions {
  initialText: string;
  save(transaction: Transaction, text: string): Promise<unknown>;
}

interface Autosave {
  text: string;
  error: string | undefined;
  changeText(text: string): void;
  retry(): void;
}

/**
 * Stores each keystroke. After a failed write the text stays on screen with `error`.
 * Give the calling component a `key` that names the record, so that text never moves to another.
 */
export function useAutosave({ initialText, save }: AutosaveOptions): Autosave {
  const { repository } = useDatabase();
  const collapseKey = useId();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    repository
      .write((transaction) => save(transaction, nextText), { collapseKey })
      .then(
        () => setError(undefined),
        (saveError: unknown) => setError(describeSaveError(saveError)),
      );
  }

  return { text, error, changeText, retry: () => changeText(text) };
}
