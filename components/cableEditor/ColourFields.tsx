import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ColourField, FormColourField } from '@/components/colours/ColourField';
import { Columns } from '@/components/ui/Columns';
import type { CableForm } from '@/hooks/cables/useCableForm';
import { COLLAR_COLOURS, JACKET_COLOURS } from '@/lib/cables/colours';
import { getDefaultJacketColour } from '@/lib/standards/standards';

export function ColourFields({ form }: { form: CableForm }): ReactElement {
  const { control, context, patchValues } = form;
  const [jacketColour, cableTypeId] = useWatch({ control, name: ['jacketColour', 'cableTypeId'] });
  return (
    <Columns>
      <ColourField
        label="Jacket colour"
        colours={JACKET_COLOURS}
        value={jacketColour ?? getDefaultJacketColour(context.standardsRows, cableTypeId)}
        onChange={(colour) => patchValues({ jacketColour: colour })}
      />
      <FormColourField
        control={control}
        name="collar"
        label="Collar"
        colours={COLLAR_COLOURS}
        isOptional
        allowsOwnText
      />
    </Columns>
  );
}
