import type { ReactElement } from 'react';
import { FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useProjectRows } from '@/hooks/useProject';
import { createRenameSchema } from '@/lib/rooms/roomForms';
import type { Room } from '@/lib/rooms/rooms';

export function RenameRoomScreen({ room }: { room: Room }): ReactElement {
  const form = useRecordForm({
    draftKey: { formName: 'rooms', recordId: room.id, projectId: room.projectId },
    schema: createRenameSchema(useProjectRows('rooms'), room.id),
    initialValues: { name: room.name },
    save: (transaction, values) => transaction.updateRows('rooms', [room.id], values),
  });
  return (
    <FormScreen form={form} title={room.surveyed ? 'Rename room' : 'Rename place'}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        keyboard="name"
        autoFocus
        selectTextOnFocus
        hint="Cables, endpoints and photos follow the new name."
      />
    </FormScreen>
  );
}
