import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormStepperField, FormSuggestField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useProject, useProjectRows } from '@/hooks/useProject';
import { createAddRoomsSchema } from '@/lib/rooms/roomForms';
import { ensureRooms } from '@/lib/rooms/rooms';
import { MAX_SERIES_LENGTH } from '@/lib/rooms/roomSeries';

export function AddRoomsScreen(): ReactElement {
  const projectId = useProject().id;
  const rooms = useProjectRows('rooms');
  const schema = createAddRoomsSchema(rooms);
  const form = useRecordForm({
    draftKey: { formName: 'rooms', projectId },
    schema,
    initialValues: { name: '', count: '1' },
    save: (transaction, { names }) =>
      ensureRooms(transaction, projectId, names, { surveyed: true }),
  });
  const { control } = form;
  const names = schema.safeParse(useWatch({ control })).data?.names ?? [];
  const isSeries = names.length > 1;
  const unsurveyedNames = rooms.filter((room) => !room.surveyed).map((room) => room.name);

  return (
    <FormScreen
      form={form}
      title="Add rooms"
      submitLabel={isSeries ? `Add ${names.length} rooms` : 'Add room'}
    >
      <FormSuggestField
        control={control}
        name="name"
        label="Room name"
        autoFocus
        suggestions={unsurveyedNames}
        hint={
          unsurveyedNames.length > 0
            ? 'Or survey a place that this project already has:'
            : undefined
        }
      />
      <FormStepperField
        control={control}
        name="count"
        label="How many"
        min={1}
        max={MAX_SERIES_LENGTH}
        hint={
          isSeries
            ? `Adds ${names[0]} to ${names.at(-1)}.`
            : '“Huddle” and 6 give Huddle 1 to Huddle 6.'
        }
      />
    </FormScreen>
  );
}
