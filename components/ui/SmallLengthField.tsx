import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SmallUnit } from '@/lib/units/length';
import { Columns } from './Columns';
import { LengthField } from './LengthField';
import type { LengthFieldProps } from './LengthField';
import { toOptions } from './option';
import { SegmentedControl } from './SegmentedControl';

const UNIT_OPTIONS = toOptions({ in: 'in', mm: 'mm' });

interface SmallLengthFieldProps extends LengthFieldProps {
  unit: SmallUnit;
  onChangeUnit(unit: SmallUnit): void;
}

/** A length with its own choice of inches or millimetres. */
export function SmallLengthField({
  onChangeUnit,
  ...fieldProps
}: SmallLengthFieldProps): ReactElement {
  return (
    <Columns minColumnWidth={110}>
      <LengthField {...fieldProps} />
      <View style={styles.unit}>
        <SegmentedControl
          label={`${fieldProps.label} unit`}
          options={UNIT_OPTIONS}
          value={fieldProps.unit}
          onChange={onChangeUnit}
        />
      </View>
    </Columns>
  );
}

const styles = StyleSheet.create({ unit: { paddingTop: 5 } });
