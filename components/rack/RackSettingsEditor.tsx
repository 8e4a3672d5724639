import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { FormStepperField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormRoomField } from '@/components/rooms/RoomField';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useProject, useProjectTables } from '@/hooks/useProject';
import { formatCurrent } from '@/lib/rack/current';
import { SCREWS_PER_RU_LIMITS } from '@/lib/rack/limits';
import { rackSettingsFormSchema, toRackSettingsFormValues } from '@/lib/rack/rackForms';
import type { RackSettingsFormValues } from '@/lib/rack/rackForms';
import { getRackSettings, getUsableCurrent, saveRackSettings } from '@/lib/rack/rackSettings';
import { findRoomName } from '@/lib/rooms/rooms';

const circuitSchema = rackSettingsFormSchema.pick({
  circuitCapacityA: true,
  circuitLoadFactor: true,
});

function UsableCurrent({
  control,
}: {
  control: Control<RackSettingsFormValues, unknown, unknown>;
}): ReactElement | null {
  const { data: settings } = circuitSchema.safeParse(useWatch({ control }));
  if (!settings) return null;
  const lead = `${formatCurrent(getUsableCurrent(settings))} usable`;
  return <Notice tone="accent" icon={Zap} lead={lead} message="on each circuit." />;
}

export function RackSettingsEditor(): ReactElement {
  const project = useProject();
  const tables = useProjectTables(['rackSettings', 'rooms']);
  const form = useRecordForm({
    draftKey: { formName: 'rackSettings', projectId: project.id },
    schema: rackSettingsFormSchema,
    initialValues: toRackSettingsFormValues(getRackSettings(tables)),
    save: (transaction, settings) => saveRackSettings(transaction, project.id, settings),
    sanitizeDraft: (values) =>
      findRoomName(tables.rooms, values.roomId) ? values : { ...values, roomId: null },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title="Rack settings" subtitle={project.name}>
      <FormRoomField
        control={control}
        name="roomId"
        label="Room"
        hint="The plan is checked against the supply, depth and space in this room’s survey."
      />
      <SectionHeading title="Circuits" />
      <Columns>
        <FormTextField
          control={control}
          name="circuitCapacityA"
          label="Breaker rating"
          keyboard="decimal"
          suffix="A"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="circuitLoadFactor"
          label="Load factor"
          keyboard="decimal"
          selectTextOnFocus
        />
      </Columns>
      <UsableCurrent control={control} />
      <SectionHeading title="Screws" />
      <FormStepperField
        control={control}
        name="screwsPerRu"
        label="Screws per RU"
        {...SCREWS_PER_RU_LIMITS}
      />
    </FormScreen>
  );
}
