import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { FormLengthField, FormStepperField } from '@/components/forms/FormFields';
import { LengthSuggestions } from '@/components/survey/LengthSuggestions';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { HStack, VStack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { TextFieldProps } from '@/components/ui/TextField';
import { usePartialDesign } from '@/hooks/cables/useCableForm';
import type { CableForm } from '@/hooks/cables/useCableForm';
import { formatLabel } from '@/lib/cables/labels';
import { QUANTITY_LIMITS } from '@/lib/cables/limits';
import { ESTIMATED_TEXT } from '@/lib/cables/wording';
import { parseNumberedName } from '@/lib/text/numberedName';
import { formatLengthInput } from '@/lib/units/length';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';

const MIN_QUANTITY_TEXT_WIDTH = 74;
const MIN_LENGTH_WIDTH = 124;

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
            toRoomId: suggestion.roomId ?? toRoomId,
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

interface CutFieldsProps {
  form: CableForm;
  lengthInputRef: TextFieldProps['ref'];
}

/** How many pieces there are, how long each is, and whether each has its own number. */
export function CutFields({ form, lengthInputRef }: CutFieldsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { control, context } = form;
  return (
    <>
      <HStack align="flex-start" wrap>
        <VStack grow style={{ minWidth: 2 * TOUCH_TARGET + MIN_QUANTITY_TEXT_WIDTH * fontScale }}>
          <FormStepperField
            control={control}
            name="quantity"
            label="Quantity"
            {...QUANTITY_LIMITS}
          />
        </VStack>
        <VStack grow style={{ minWidth: MIN_LENGTH_WIDTH * fontScale }}>
          <FormLengthField
            ref={lengthInputRef}
            control={control}
            name="lengthEach"
            label="Length each"
            unit={context.unit}
          />
        </VStack>
      </HStack>
      <SurveyLengths form={form} />
      <NumberingField form={form} />
    </>
  );
}
