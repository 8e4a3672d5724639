import type { ReactElement } from 'react';
import { DraftWarnings } from '@/components/checks/DraftWarnings';
import { usePartialDesign } from '@/hooks/cables/useCableForm';
import type { CableForm } from '@/hooks/cables/useCableForm';

export function BuildChecks({
  form,
  cableId,
}: {
  form: CableForm;
  cableId?: string;
}): ReactElement {
  return (
    <DraftWarnings
      draft={usePartialDesign(form)}
      cableId={cableId ?? null}
      onChangeAccepted={(acceptedWarnings) => form.patchValues({ acceptedWarnings })}
    />
  );
}
