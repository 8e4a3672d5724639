import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { LengthField } from '@/components/ui/LengthField';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { useSubmitOnce } from '@/hooks/forms/useSubmitOnce';
import { useLengthUnit } from '@/hooks/useProject';
import { sumStepProgress } from '@/lib/bench/progress';
import { findSharedValue } from '@/lib/cableList/sharedValues';
import { describeCables } from '@/lib/cableList/wording';
import type { Cable } from '@/lib/cables/cable';
import { MAX_CABLE_LENGTH } from '@/lib/cables/limits';
import { parseLengthField } from '@/lib/forms/fields';
import { formatCount } from '@/lib/text/phrases';
import { sumCables } from '@/lib/totals/lengthTotals';
import { formatLength, formatLengthInput } from '@/lib/units/length';
import { formatNumber } from '@/lib/units/number';

interface LengthPanelProps {
  cables: readonly Cable[];
  /** Resolves to whether the change was saved. */
  onChange(patch: Pick<Cable, 'lengthEach'>): Promise<boolean>;
  onClose(): void;
}

export function LengthPanel({ cables, onChange, onClose }: LengthPanelProps): ReactElement {
  const unit = useLengthUnit();
  const storedLength = findSharedValue(cables, 'lengthEach');
  const [text, setText] = useState(formatLengthInput(storedLength, unit));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseLengthField(text, { unit, storedLength, maxLength: MAX_CABLE_LENGTH[unit] });
  const { pieceCount, length } = sumCables(cables);
  const cutCount = sumStepProgress(cables, 'cutCount').doneCount;

  const submitLength = useSubmitOnce(async () => {
    setIsSubmitted(true);
    return result.ok && onChange({ lengthEach: result.value });
  }, onClose);

  return (
    <Panel
      title="Length"
      onClose={onClose}
      footer={<Button label={`Change ${describeCables(cables)}`} onPress={submitLength} />}
    >
      <ScrollBody>
        <LengthField
          label="Length each"
          unit={unit}
          value={text}
          onChangeText={setText}
          error={isSubmitted && !result.ok ? result.message : undefined}
          enterKeyHint="done"
          onSubmitEditing={submitLength}
        />
        <Card>
          <FigureRow
            figures={[
              { label: 'Cables', value: formatNumber(pieceCount) },
              { label: 'Total now', value: formatLength(length, unit) },
              {
                label: 'New total',
                value: result.ok ? formatLength(pieceCount * result.value, unit) : '–',
                color: 'accent',
              },
            ]}
          />
        </Card>
        {cutCount > 0 ? (
          <Notice
            icon={Scissors}
            lead={`${formatCount(cutCount, 'piece is', 'pieces are')} already cut.`}
            message="A new length flags them at the bench."
          />
        ) : null}
      </ScrollBody>
    </Panel>
  );
}
