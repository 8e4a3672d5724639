import type { ReactElement } from 'react';
import { FormSelectField, FormSuggestField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { toOptions } from '@/components/ui/option';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useKnownNames } from '@/hooks/projects/useKnownNames';
import { useProject } from '@/hooks/useProject';
import { createStarterItems, KIND_LABELS } from '@/lib/fat/deviceKinds';
import { NO_DEVICE_LINKS } from '@/lib/fat/fat';
import type { FatDevice } from '@/lib/fat/fat';
import { deviceFormSchema } from '@/lib/fat/fatForms';
import { appendItems } from '@/lib/fat/writeFat';
import { saveChildRow } from '@/lib/projects/childRows';

const STARTER_OPTIONS = toOptions({ ...KIND_LABELS, none: 'None' });

export function DeviceEditor({ device }: { device: FatDevice | undefined }): ReactElement {
  const projectId = useProject().id;
  const suggestions = useKnownNames();
  const form = useRecordForm({
    draftKey: { formName: 'fatDevices', recordId: device?.id, projectId },
    schema: deviceFormSchema,
    initialValues: { name: device?.name ?? '', starterKind: device ? 'none' : 'other' } as const,
    async save(transaction, { name, starterKind }) {
      const identity = { projectId, id: device?.id };
      const values = { ...(device ?? NO_DEVICE_LINKS), name };
      const savedDevice = await saveChildRow(transaction, 'fatDevices', identity, values);
      if (starterKind !== 'none') {
        await appendItems(transaction, savedDevice, createStarterItems(starterKind));
      }
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={device ? 'Edit device' : 'New device'}>
      <FormSuggestField control={control} name="name" label="Name" suggestions={suggestions} />
      {device ? null : (
        <FormSelectField
          control={control}
          name="starterKind"
          label="Starter checks"
          options={STARTER_OPTIONS}
        />
      )}
    </FormScreen>
  );
}
