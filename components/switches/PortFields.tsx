// The fields that the editors of one port and of a range share.
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormSuggestField } from '@/components/forms/FormFields';
import type { FieldBinding } from '@/components/forms/FormFields';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { useKnownNames } from '@/hooks/projects/useKnownNames';
import { useProjectRows } from '@/hooks/useProject';
import { assignVlanColours, listVlans } from '@/lib/switches/vlans';
import { RADIUS } from '@/theme/metrics';

/** A VLAN number, with the project's VLANs one tap away. */
export function VlanField<Values extends FieldValues>(binding: FieldBinding<Values>): ReactElement {
  const { field, fieldState } = useController(binding);
  const projectPorts = useProjectRows('switchPorts');
  const vlanColours = assignVlanColours(projectPorts);
  return (
    <View>
      <TextField
        label="VLAN"
        placeholder="1 to 4094"
        keyboard="integer"
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      <ChipRow>
        {listVlans(projectPorts).map((vlan) => (
          <Chip
            key={vlan}
            label={`VLAN ${vlan}`}
            leading={<View style={[styles.swatch, { backgroundColor: vlanColours.get(vlan) }]} />}
            onPress={() => field.onChange(String(vlan))}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** Offers the project's names, then its cable labels. */
export function DescriptionField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): ReactElement {
  const knownNames = useKnownNames();
  const cableRuns = useProjectRows('cableRuns');
  const suggestions = useMemo(
    () => [...knownNames, ...cableRuns.map(({ label }) => label)],
    [knownNames, cableRuns],
  );
  return (
    <FormSuggestField
      {...binding}
      label="Description"
      placeholder="What is plugged in"
      suggestions={suggestions}
    />
  );
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 12, borderRadius: RADIUS.pill } });
