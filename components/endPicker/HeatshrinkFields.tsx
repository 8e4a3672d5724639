import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SwatchPicker } from '@/components/colours/SwatchPicker';
import { Card } from '@/components/ui/Card';
import { SmallLengthField } from '@/components/ui/SmallLengthField';
import { VStack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { HEATSHRINK_COLOURS } from '@/lib/cables/colours';
import { changeHeatshrinkUnit } from '@/lib/cables/heatshrinkForm';
import type { HeatshrinkValues } from '@/lib/cables/heatshrinkForm';
import { SPACING } from '@/theme/metrics';
import { HeatshrinkSizeField } from './HeatshrinkSizeField';

interface HeatshrinkFieldsProps {
  description?: string;
  values: HeatshrinkValues;
  errors: FieldErrors<HeatshrinkValues> | undefined;
  onChange(patch: Partial<HeatshrinkValues>): void;
}

export function HeatshrinkFields({
  description,
  values,
  errors,
  onChange,
}: HeatshrinkFieldsProps): ReactElement {
  return (
    <Card gap="xs" style={styles.card}>
      <SwitchRow
        label="Heatshrink"
        description={description}
        value={values.hsEnabled}
        onChange={(hsEnabled) => onChange({ hsEnabled })}
      />
      {values.hsEnabled ? (
        <VStack style={styles.fields}>
          <HeatshrinkSizeField
            value={values.hsSize}
            onChange={(hsSize) => onChange({ hsSize })}
            error={errors?.hsSize?.message}
          />
          <SmallLengthField
            label="Cut length"
            unit={values.hsUnit}
            value={values.hsLength}
            onChangeText={(hsLength) => onChange({ hsLength })}
            onChangeUnit={(unit) => onChange(changeHeatshrinkUnit(values, unit))}
            error={errors?.hsLength?.message}
          />
          <SwatchPicker
            label="Colour"
            colours={HEATSHRINK_COLOURS}
            value={values.hsColour}
            onChange={(hsColour) => onChange({ hsColour })}
            error={errors?.hsColour?.message}
          />
        </VStack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  fields: { paddingBottom: SPACING.xs },
});
