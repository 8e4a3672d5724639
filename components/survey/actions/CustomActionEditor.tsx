import type { ReactElement } from 'react';
import { FormSelectField, FormSwitchField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { toOptions } from '@/components/ui/option';
import { useChildRowForm } from '@/hooks/projects/useChildRowForm';
import { useProjectRows } from '@/hooks/useProject';
import type { Row } from '@/lib/db/tables';
import { sanitizeRoomId } from '@/lib/rooms/rooms';
import { createCustomActionFormSchema } from '@/lib/survey/forms';
import { OWNER_LABELS, SITE_NAME } from '@/lib/survey/wording';

export function CustomActionEditor({
  action,
}: {
  action: Row<'customActions'> | undefined;
}): ReactElement {
  const rooms = useProjectRows('rooms').filter((room) => room.surveyed);
  const form = useChildRowForm({
    table: 'customActions',
    rowId: action?.id,
    schema: createCustomActionFormSchema(action),
    initialValues: {
      text: action?.text ?? '',
      owner: action?.owner ?? 'us',
      roomId: action?.roomId ?? null,
      stop: action?.stop ?? false,
    },
    sanitizeDraft: (values) => ({ ...values, roomId: sanitizeRoomId(rooms, values.roomId) }),
  });
  const { control } = form;
  const areaOptions = [
    { value: null, label: SITE_NAME },
    ...rooms.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <FormScreen form={form} title={action ? 'Edit action' : 'New action'}>
      <FormTextField
        control={control}
        name="text"
        label="What has to be done"
        multiline
        autoFocus={!action}
      />
      <FormSelectField
        control={control}
        name="owner"
        label="Owner"
        options={toOptions(OWNER_LABELS)}
      />
      <FormSelectField control={control} name="roomId" label="Where" options={areaOptions} />
      <FormSwitchField
        control={control}
        name="stop"
        label="Stop work"
        description="Work waits until this is closed."
      />
    </FormScreen>
  );
}
