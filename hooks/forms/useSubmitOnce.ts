import { useRef } from 'react';

/** Returns a handler that ignores further taps unless `save` resolves to false. */
export function useSubmitOnce(
  save: () => Promise<boolean>,
  onSaved: () => void,
): () => Promise<void> {
  // A ref, because a second tap can arrive before a state update has rendered.
  const isSubmittingRef = useRef(false);
  return async () => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    if (await save()) onSaved();
    else isSubmittingRef.current = false;
  };
}
