import type { ReactElement } from 'react';
import { CableDrawing } from '@/components/art/CableDrawing';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePartialDesign } from '@/hooks/cables/useCableForm';
import type { CableForm } from '@/hooks/cables/useCableForm';
import { formatLabel } from '@/lib/cables/labels';
import { describeCut } from '@/lib/cables/wording';
import { formatLength } from '@/lib/units/length';

/** The cable as entered so far, with its label and its total length. */
export function CablePreview({ form }: { form: CableForm }): ReactElement {
  const design = usePartialDesign(form);
  const { quantity, lengthEach } = design;
  const { unit } = form.context;
  return (
    <Card gap="xs">
      <Text variant="mono" color={design.label ? 'ink' : 'quiet'} align="center">
        {formatLabel(design) || 'No label yet'}
      </Text>
      <CableDrawing cable={design} height={42} />
      <Text variant="caption" color="quiet" align="center">
        {lengthEach === null ? (
          'No length yet'
        ) : (
          <>
            {`${describeCut({ quantity, lengthEach }, unit)} = `}
            <Text variant="label">{formatLength(quantity * lengthEach, unit)}</Text>
          </>
        )}
      </Text>
    </Card>
  );
}
