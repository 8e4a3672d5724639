import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  FormStepperField,
  FormSuggestField,
  FormSwitchField,
  FormTextField,
} from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { Columns } from '@/components/ui/Columns';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SelectField } from '@/components/ui/SelectField';
import { SmallLengthField } from '@/components/ui/SmallLengthField';
import { useChildRowForm } from '@/hooks/projects/useChildRowForm';
import { useLengthUnit, useProjectTables } from '@/hooks/useProject';
import { PLUGS } from '@/lib/rack/gear';
import type { Gear, Plug } from '@/lib/rack/gear';
import { GEAR_NAME_TABLES, suggestGearNames } from '@/lib/rack/gearNames';
import { PLUG_COUNT_LIMITS, RU_LIMITS } from '@/lib/rack/limits';
import { createGearFormSchema, toGearFormValues } from '@/lib/rack/rackForms';
import { changeInputUnit } from '@/lib/units/changeInputUnit';
import { getSmallUnit } from '@/lib/units/length';
import type { SmallUnit } from '@/lib/units/length';

const PLUG_OPTIONS = (Object.keys(PLUGS) as Plug[]).map((value) => ({ value, ...PLUGS[value] }));

export function GearEditor({ gear }: { gear: Gear | undefined }): ReactElement {
  const nameTables = useProjectTables(GEAR_NAME_TABLES);
  const form = useChildRowForm({
    table: 'gear',
    rowId: gear?.id,
    schema: createGearFormSchema(gear),
    initialValues: toGearFormValues(gear, getSmallUnit(useLengthUnit())),
  });
  const { control } = form;
  const { field: unitField } = useController({ control, name: 'depth.unit' });
  const { field: depthField, fieldState: depthState } = useController({
    control,
    name: 'depth.text',
  });
  const { field: plugField, fieldState: plugState } = useController({ control, name: 'plug' });

  const changeDepthUnit = (unit: SmallUnit): void =>
    form.patchValues({ depth: changeInputUnit(form.getValues('depth'), unit, gear?.depth) });

  // The count is hidden without a plug, so it must not keep a value that fails validation.
  const changePlug = (plug: Plug): void =>
    form.patchValues(plug === 'none' ? { plug, plugCount: '1' } : { plug });

  return (
    <FormScreen form={form} title={gear ? 'Edit gear' : 'New gear'}>
      <FormSuggestField
        control={control}
        name="name"
        label="Name"
        suggestions={gear ? [] : suggestGearNames(nameTables)}
        autoFocus={!gear}
      />
      <SectionHeading title="Size and mounting" />
      <FormStepperField
        control={control}
        name="ru"
        label="RU height"
        {...RU_LIMITS}
        hint="Use 0 for gear that stands beside the rack, such as a power strip."
      />
      <SmallLengthField
        label="Depth"
        unit={unitField.value}
        value={depthField.value}
        onChangeText={depthField.onChange}
        onChangeUnit={changeDepthUnit}
        error={depthState.error?.message}
      />
      <FormSwitchField
        control={control}
        name="rackScrews"
        label="Rack screws"
        description="Off for gear on a shelf or slides"
      />
      <SectionHeading title="Power" />
      <Columns minColumnWidth={170}>
        <SelectField
          label="Power plug"
          options={PLUG_OPTIONS}
          value={plugField.value}
          error={plugState.error?.message}
          onChange={changePlug}
        />
        {plugField.value === 'none' ? null : (
          <FormStepperField
            control={control}
            name="plugCount"
            label="Plugs"
            {...PLUG_COUNT_LIMITS}
          />
        )}
      </Columns>
      <FormTextField
        control={control}
        name="drawA"
        label="Draw"
        keyboard="decimal"
        suffix="A"
        placeholder="Optional"
        hint="For the whole item. From watts, divide by the mains voltage."
      />
    </FormScreen>
  );
}
