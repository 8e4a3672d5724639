import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormLengthField, FormStepperField } from '@/components/forms/FormFields';
import { LengthSuggestions } from '@/components/survey/LengthSuggestions';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePartialDesign } from '@/hooks/cables/useCableForm';
import type { CableForm } from '@/hooks/cables/useCableForm';
import { formatLabel } from '@/lib/cables/labels';
import { QUANTITY_LIMITS } from '@/lib/cables/limits';
import { ESTIMATED_TEXT } from '@/lib/cables/wording';
import { parseNumberedName } from '@/lib/text/numberedName';
import { formatLengthInput } from '@/lib/units/length';
import { SPACING } from '@/theme/metrics';

function SurveyLengths({ form }: { form: CableForm }): ReactElement {
  const { control, context, patchValues } = form;
  const [fromRoomId, toRoomId, estimated] = useWatch({
    control,
    name: ['fromRoomId', 'toRoomId', 'estimated'],
  });
  return (
    <>
      <LengthSuggestions
        fromRoomId={fromRoomId}
        toRoomId={toRoomId}
        onPick={(suggestion) =>
          patchValues({
            lengthEach: formatLengthInput(suggestion.length, context.unit),
            estimated: suggestion.estimated,
          })
        }
      />
      {estimated ? (
        <Notice
          icon={Ruler}
          message={ESTIMATED_TEXT}
          actions={[{ label: 'Confirm length', onPress: () => patchValues({ estimated: false }) }]}
        />
      ) : null}
    </>
  );
}

function NumberingField({ form }: { form: CableForm }): ReactElement | null {
  const design = usePartialDesign(form);
  const { label, quantity, numberEachPiece } = design;
  if (quantity === 1 || !parseNumberedName(label)) return null;
  return (
    <Card style={{ paddingVertical: SPACING.xs }}>
      <SwitchRow
        label="Number each piece"
        description={
          numberEachPiece
            ? `Labelled ${formatLabel(design)}`
            : `All ${quantity} are labelled ${label}`
        }
        value={numberEachPiece}
        onChange={(value) => form.patchValues({ numberEachPiece: value })}
      />
    </Card>
  );
}

/** How many pieces there are, how long each is, and whether each has its own number. */
export function CutFields({ form }: { form: CableForm }): ReactElement {
  const { control, context } = form;
  return (
    <>
      <Columns minColumnWidth={170}>
        <FormStepperField control={control} name="quantity" label="Quantity" {...QUANTITY_LIMITS} />
        <FormLengthField
          control={control}
          name="lengthEach"
          label="Length each"
          unit={context.unit}
        />
      </Columns>
      <SurveyLengths form={form} />
      <NumberingField form={form} />
    </>
  );
}
