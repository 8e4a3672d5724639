import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { FormSelectField, FormSuggestField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { toOptions } from '@/components/ui/option';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useProjectRows } from '@/hooks/useProject';
import { createItemValues, HEADING_LABELS } from '@/lib/fat/fat';
import type { FatDevice, FatItem } from '@/lib/fat/fat';
import { itemFormSchema, toItemFormValues } from '@/lib/fat/fatForms';
import { appendItems } from '@/lib/fat/writeFat';
import { listDistinctNames } from '@/lib/projects/knownNames';

const HEADING_OPTIONS = toOptions(HEADING_LABELS);

interface ItemEditorProps {
  device: FatDevice;
  item: FatItem | undefined;
}

export function ItemEditor({ device, item }: ItemEditorProps): ReactElement {
  const { showToast } = useOverlays();
  const items = useProjectRows('fatItems');
  const blockNames = useMemo(() => {
    const deviceItems = items.filter(({ fatDeviceId }) => fatDeviceId === device.id);
    return listDistinctNames(deviceItems.flatMap(({ programBlock }) => programBlock ?? []));
  }, [items, device.id]);

  const form = useRecordForm({
    draftKey: {
      formName: 'fatItems',
      recordId: item?.id ?? device.id,
      projectId: device.projectId,
    },
    schema: itemFormSchema,
    initialValues: toItemFormValues(item),
    async save(transaction, values) {
      // An Undo that is still on screen can delete the item while its form is open.
      const [storedItem] = item ? await transaction.listRows('fatItems', { id: item.id }) : [];
      if (storedItem) await transaction.updateRows('fatItems', [storedItem.id], values);
      else await appendItems(transaction, device, [createItemValues(values)]);
      return values;
    },
  });
  const { control } = form;

  const saveAndStartNext = (): Promise<void> =>
    form.submitAndContinue(({ text, heading, programBlock }) => {
      showToast({ message: `Added ${text}` });
      return toItemFormValues({ heading, programBlock });
    });

  return (
    <FormScreen
      form={form}
      title={item ? 'Edit check' : 'New check'}
      subtitle={device.name}
      secondaryAction={
        item ? null : (
          <Button label="Save and next" variant="secondary" onPress={saveAndStartNext} />
        )
      }
    >
      <FormTextField control={control} name="text" label="What to check" multiline />
      <FormSelectField control={control} name="heading" label="Heading" options={HEADING_OPTIONS} />
      <FormSuggestField
        control={control}
        name="programBlock"
        label="Program block"
        hint="Optional: a named part of the device’s program, such as Lobby ducker."
        suggestions={blockNames}
      />
    </FormScreen>
  );
}
