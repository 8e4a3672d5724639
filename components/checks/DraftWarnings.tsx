import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useDraftWarnings } from '@/hooks/checks/useDraftWarnings';
import type { CableDraft } from '@/lib/checks/rule';
import { WarningNotice } from './WarningNotice';

interface DraftWarningsProps {
  draft: CableDraft;
  /** Null for a new cable. */
  cableId: string | null;
  onChangeAccepted(acceptedWarnings: string[]): void;
}

/** The warnings of the cable being edited, each of which can be accepted for that cable. */
export function DraftWarnings({
  draft,
  cableId,
  onChangeAccepted,
}: DraftWarningsProps): ReactElement {
  const warnings = useDraftWarnings(draft, cableId);
  const acceptedKeys = warnings.filter((warning) => warning.isAccepted).map(({ key }) => key);
  return (
    <>
      {warnings.map((warning) => (
        <WarningNotice
          key={warning.key}
          warning={warning}
          onToggleAccepted={() => onChangeAccepted(xor(acceptedKeys, [warning.key]))}
        />
      ))}
    </>
  );
}
