import { memo } from 'react';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { CableForm } from '@/hooks/cables/useCableForm';
import { BuildChecks } from './BuildChecks';
import { CablePreview } from './CablePreview';
import { CableSpecFields } from './CableSpecFields';
import { ColourFields } from './ColourFields';
import { CutFields } from './CutFields';
import { EndFields } from './EndFields';
import { LabelField } from './LabelField';
import { LeadShortcuts } from './LeadShortcuts';
import { OptionalFields } from './OptionalFields';

interface CableFieldsProps {
  form: CableForm;
  cableId: string | undefined;
  lengthInputRef: TextFieldProps['ref'];
}

/** Memoized, because each field subscribes to its own values and the form's state changes often. */
export const CableFields = memo(function CableFields({
  form,
  cableId,
  lengthInputRef,
}: CableFieldsProps) {
  return (
    <>
      <CablePreview form={form} />
      <LeadShortcuts form={form} />
      <LabelField form={form} />
      <CableSpecFields form={form} />
      <EndFields form={form} cableId={cableId} />
      <CutFields form={form} lengthInputRef={lengthInputRef} />
      <BuildChecks form={form} cableId={cableId} />
      <ColourFields form={form} />
      <OptionalFields form={form} />
    </>
  );
});
