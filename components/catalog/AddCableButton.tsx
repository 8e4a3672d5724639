import type { ReactElement } from 'react';
import { AddEntryButton } from '@/components/catalogEditors/AddEntryButton';
import type { CableSpec } from '@/lib/catalog/catalog';

interface AddCableButtonProps {
  cableTypeId: string | null;
  initialName?: string;
  onAdded(spec: CableSpec): void;
}

export function AddCableButton({
  cableTypeId,
  initialName,
  onAdded,
}: AddCableButtonProps): ReactElement {
  const entry = { name: initialName?.trim(), cableTypeId: cableTypeId ?? undefined };
  return (
    <AddEntryButton label="Add your own cable" kind="cableSpecs" entry={entry} onAdded={onAdded} />
  );
}
