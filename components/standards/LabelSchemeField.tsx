import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import type { StandardsForm } from '@/hooks/standards/useStandardsForm';
import { DEFAULT_LABEL_SCHEME, describeLabelSeries } from '@/lib/cables/labelScheme';

const USUAL_SCHEMES = [DEFAULT_LABEL_SCHEME, 'PREFIX-001', 'PREFIX101', '1001'];

export function LabelSchemeField({ form }: { form: StandardsForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'labelScheme' });
  const scheme = field.value.trim() || DEFAULT_LABEL_SCHEME;
  return (
    <View>
      <TextField
        label="Labelling scheme"
        keyboard="code"
        isMonospace
        placeholder={DEFAULT_LABEL_SCHEME}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        hint={`The first label, with PREFIX where the cable type’s prefix goes: ${describeLabelSeries(scheme, 'MIC')}`}
      />
      <ChipRow>
        {USUAL_SCHEMES.map((usualScheme) => (
          <Chip
            key={usualScheme}
            label={usualScheme}
            isSelected={usualScheme === scheme}
            onPress={() => field.onChange(usualScheme)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
