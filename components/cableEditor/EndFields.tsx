import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { NEW_RECORD_ID } from '@/components/forms/RecordRoute';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import type { CableForm } from '@/hooks/cables/useCableForm';
import { useEndPicker } from '@/hooks/cables/useEndPicker';
import { useOverlays } from '@/hooks/useOverlays';
import { toPartialDesign } from '@/lib/cables/cableForm';
import { isEndChosen, toMatingEndValues } from '@/lib/cables/endForm';
import type { EndValues } from '@/lib/cables/endForm';
import { EndCard } from './EndCard';

/** Offsets the space that the chips' touch targets add around their pills. */
const CHIP_ROW_STYLE = { marginVertical: -6 };

export function EndFields({
  form,
  cableId = NEW_RECORD_ID,
}: {
  form: CableForm;
  cableId?: string;
}): ReactElement {
  const { control, context, getValues, patchValues } = form;
  const { showToast } = useOverlays();
  const openEndPicker = useEndPicker(`cable/${cableId}`);
  const endA = useController({ control, name: 'endA' });
  const endB = useController({ control, name: 'endB' });

  function editEnd(title: string, values: EndValues, onChange: (values: EndValues) => void): void {
    const { bought, cableSpecId } = toPartialDesign(getValues(), context);
    // The project's default heatshrink is for cables that are made up.
    const initialValues = bought && !isEndChosen(values) ? { ...values, hsEnabled: false } : values;
    openEndPicker({ title, initialValues, cableSpecId, onChange });
  }

  function renderCard(
    title: string,
    { field, fieldState }: typeof endA | typeof endB,
  ): ReactElement {
    return (
      <EndCard
        title={title}
        values={field.value}
        isInvalid={fieldState.invalid}
        onPress={() => editEnd(title, field.value, field.onChange)}
      />
    );
  }

  function setEndB(values: EndValues): void {
    if (isEndChosen(values)) patchValues({ endB: values });
    else showToast({ message: 'Set End A first.' });
  }

  return (
    <>
      <Columns minColumnWidth={150}>
        {renderCard('End A', endA)}
        {renderCard('End B', endB)}
      </Columns>
      <View style={CHIP_ROW_STYLE}>
        <ChipRow>
          <Chip label="Copy A to B" onPress={() => setEndB(endA.field.value)} />
          <Chip
            label="Mate A to B"
            onPress={() => setEndB(toMatingEndValues(endA.field.value, context.catalog))}
          />
          <Chip
            label="Swap ends"
            onPress={() => patchValues({ endA: endB.field.value, endB: endA.field.value })}
          />
        </ChipRow>
      </View>
    </>
  );
}
