import type { ReactElement } from 'react';
import { FormLengthField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormRoomField } from '@/components/rooms/RoomField';
import { Columns } from '@/components/ui/Columns';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { useChildRowForm } from '@/hooks/projects/useChildRowForm';
import { useLengthUnit, useProjectRows } from '@/hooks/useProject';
import { convertDraftUnit } from '@/lib/forms/fields';
import { sanitizeRoomId } from '@/lib/rooms/rooms';
import type { MeasuredRoute } from '@/lib/survey/estimateBasis';
import { createRouteFormSchema } from '@/lib/survey/forms';
import { formatLengthInput } from '@/lib/units/length';

export function MeasuredRouteEditor({ route }: { route: MeasuredRoute | undefined }): ReactElement {
  const unit = useLengthUnit();
  const rooms = useProjectRows('rooms');
  const form = useChildRowForm({
    table: 'measuredRoutes',
    rowId: route?.id,
    schema: createRouteFormSchema(unit, route?.length),
    initialValues: {
      name: route?.name ?? '',
      length: formatLengthInput(route?.length, unit),
      lengthUnit: unit,
      fromRoomId: route?.fromRoomId ?? null,
      toRoomId: route?.toRoomId ?? null,
    },
    sanitizeDraft: (values) => ({
      ...convertDraftUnit(values, 'length', unit),
      fromRoomId: sanitizeRoomId(rooms, values.fromRoomId),
      toRoomId: sanitizeRoomId(rooms, values.toRoomId),
    }),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={route ? 'Edit measured route' : 'New measured route'}>
      <FormTextField
        control={control}
        name="name"
        label="Route"
        placeholder="Rack to left speaker"
        autoFocus={!route}
      />
      <FormLengthField
        control={control}
        name="length"
        label="Length"
        unit={unit}
        hint="Follow the real path, including rises and drops."
      />
      <Columns>
        <FormRoomField control={control} name="fromRoomId" label="From" />
        <FormRoomField control={control} name="toRoomId" label="To" />
      </Columns>
      <FieldMessage hint="With two rooms set, cables between them can be estimated from this route." />
    </FormScreen>
  );
}
