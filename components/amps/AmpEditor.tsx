import type { ReactElement } from 'react';
import { FormSegmentedField, FormSuggestField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { toOptions } from '@/components/ui/option';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useUnlistedGearNames } from '@/hooks/projects/useUnlistedGearNames';
import { useProject } from '@/hooks/useProject';
import { ampFormSchema } from '@/lib/amps/ampForms';
import type { Amp } from '@/lib/amps/channels';
import { MODE_LABELS } from '@/lib/amps/wording';
import { addChannels, CHANNEL_BATCH_SIZES } from '@/lib/amps/writeAmps';
import { saveChildRow } from '@/lib/projects/childRows';

const COUNT_OPTIONS = CHANNEL_BATCH_SIZES.map((value) => ({ value, label: String(value) }));

export function AmpEditor({ amp }: { amp: Amp | undefined }): ReactElement {
  const projectId = useProject().id;
  const suggestions = useUnlistedGearNames('amps', 'amp');
  const form = useRecordForm({
    draftKey: { formName: 'amps', recordId: amp?.id, projectId },
    schema: ampFormSchema,
    initialValues: { name: amp?.name ?? '', channelCount: amp ? 0 : 4, mode: 'lo-Z' as const },
    async save(transaction, { name, channelCount, mode }) {
      const savedAmp = await saveChildRow(
        transaction,
        'amps',
        { projectId, id: amp?.id },
        { name },
      );
      await addChannels(transaction, savedAmp, channelCount, mode);
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={amp ? 'Edit amplifier' : 'New amplifier'}>
      <FormSuggestField control={control} name="name" label="Name" suggestions={suggestions} />
      {amp ? null : (
        <>
          <FormSegmentedField
            control={control}
            name="channelCount"
            label="Channels"
            options={COUNT_OPTIONS}
          />
          <FormSegmentedField
            control={control}
            name="mode"
            label="Mode"
            options={toOptions(MODE_LABELS)}
            hint="Each channel can be changed afterwards."
          />
        </>
      )}
    </FormScreen>
  );
}
