import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { ColourSwatch } from '@/components/colours/ColourSwatch';
import { Columns } from '@/components/ui/Columns';
import type { Option } from '@/components/ui/option';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SelectField } from '@/components/ui/SelectField';
import { StepperField } from '@/components/ui/StepperField';
import type { ImportSession } from '@/hooks/schedule/useImportSession';
import { JACKET_COLOURS } from '@/lib/cables/colours';
import { QUANTITY_LIMITS } from '@/lib/cables/limits';
import { parseQuantity } from '@/lib/schedule/cells/quantityCell';

const JACKET_OPTIONS: Option<string | null>[] = [
  {
    value: null,
    label: 'Standard',
    description: 'The project’s colour for the cable type, or black',
  },
  ...JACKET_COLOURS.map((colour) => ({
    value: colour,
    label: colour,
    leading: <ColourSwatch colour={colour} />,
  })),
];

/** The values that need no question, because each has a usual one. */
export function DefaultFields({ session }: { session: ImportSession }): ReactElement | null {
  const { schedule, defaults, patchDefaults } = session;
  const [lacksQuantity, lacksJacket] = useMemo(
    () =>
      (['quantity', 'jacket'] as const).map((field) =>
        schedule.rows.some(({ getText }) => getText(field) === ''),
      ),
    [schedule],
  );
  if (!lacksQuantity && !lacksJacket) return null;

  const quantity = parseQuantity(defaults.quantityText);
  return (
    <>
      <SectionHeading title="For rows that give none" />
      <Columns minColumnWidth={170}>
        {lacksQuantity ? (
          <StepperField
            label="Quantity"
            {...QUANTITY_LIMITS}
            value={defaults.quantityText}
            onChangeText={(quantityText) => patchDefaults({ quantityText })}
            error={quantity.ok ? undefined : quantity.message}
          />
        ) : null}
        {lacksJacket ? (
          <SelectField
            label="Jacket colour"
            options={JACKET_OPTIONS}
            value={defaults.jacketColour}
            onChange={(jacketColour) => patchDefaults({ jacketColour })}
          />
        ) : null}
      </Columns>
    </>
  );
}
