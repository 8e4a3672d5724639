import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { HeatshrinkFields } from '@/components/endPicker/HeatshrinkFields';
import { FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useStandardsForm } from '@/hooks/standards/useStandardsForm';
import type { StandardsForm } from '@/hooks/standards/useStandardsForm';
import { useProject } from '@/hooks/useProject';
import { CableTypeStandards } from './CableTypeStandards';
import { CopyStandardsButton } from './CopyStandardsButton';
import { LabelSchemeField } from './LabelSchemeField';

function DefaultHeatshrinkFields({ form }: { form: StandardsForm }): ReactElement {
  const { control } = form;
  const heatshrink = useWatch({ control, name: 'heatshrink' });
  const { errors } = useFormState({ control, name: 'heatshrink' });
  return (
    <HeatshrinkFields
      description="On both ends of each new cable"
      values={heatshrink}
      errors={errors.heatshrink}
      onChange={(patch) => form.patchValues({ heatshrink: { ...heatshrink, ...patch } })}
    />
  );
}

export function StandardsScreen(): ReactElement {
  const project = useProject();
  const form = useStandardsForm();
  const { control } = form;
  return (
    <FormScreen form={form} title="Standards" subtitle={project.name}>
      <Text color="quiet">
        New cables start from these. Cables already in the list stay as they are.
      </Text>
      <CopyStandardsButton form={form} />
      <SectionHeading title="Labels" />
      <LabelSchemeField form={form} />
      <SectionHeading title="Prefix and colour by cable type" />
      <CableTypeStandards form={form} />
      <SectionHeading title="Heatshrink defaults" />
      <DefaultHeatshrinkFields form={form} />
      <SectionHeading title="For the people who build it" />
      <FormTextField
        control={control}
        name="colourRules"
        label="Colour conventions"
        placeholder="Red for right, white for left…"
        multiline
      />
      <FormTextField
        control={control}
        name="body"
        label="Other standards"
        placeholder="Service loops, terminations, testing…"
        multiline
      />
    </FormScreen>
  );
}
