import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';
import type { FieldBinding } from '@/components/forms/FormFields';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { TextField } from '@/components/ui/TextField';
import { buildPortSeries } from '@/lib/switches/portNames';
import type { PortSeries } from '@/lib/switches/switchForms';
import { describePortNames } from '@/lib/switches/wording';

const COUNT_OPTIONS = [1, 4, 8, 24, 48].map((value) => ({ value, label: String(value) }));

/** Edits a `PortSeries`: how many ports to add, and the name of the first. */
export function PortSeriesField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ReactElement {
  const { field, fieldState } = useController(binding);
  const series: PortSeries = field.value;
  const trimmedName = series.firstName.trim();
  return (
    <>
      <SegmentedField
        label="Ports"
        options={COUNT_OPTIONS}
        value={series.count}
        onChange={(count) => field.onChange({ ...series, count })}
      />
      <TextField
        label="First port"
        placeholder="1, 1/A1 or Gi1/0/1"
        keyboard="punctuation"
        isMonospace
        value={series.firstName}
        onChangeText={(firstName) => field.onChange({ ...series, firstName })}
        error={fieldState.error?.message}
        hint={
          trimmedName && `Adds ${describePortNames(buildPortSeries(trimmedName, series.count))}.`
        }
      />
    </>
  );
}
