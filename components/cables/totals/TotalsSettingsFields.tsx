import type { ReactElement } from 'react';
import { Columns } from '@/components/ui/Columns';
import { LengthField } from '@/components/ui/LengthField';
import { TextField } from '@/components/ui/TextField';
import { useTotalsSetting } from '@/hooks/cables/useTotalsSetting';
import type { TotalsOptions } from '@/lib/totals/partsLine';
import { parseReelLength, parseSparePercent } from '@/lib/totals/totalsSettings';
import { formatLengthInput } from '@/lib/units/length';
import { formatNumberInput } from '@/lib/units/number';

/** Give it `key={unit}`: the typed reel length is in the project's unit. */
export function TotalsSettingsFields({
  unit,
  sparePercent,
  reelLength,
}: TotalsOptions): ReactElement {
  const spareField = useTotalsSetting(
    'sparePercent',
    formatNumberInput(sparePercent),
    parseSparePercent,
  );
  const reelField = useTotalsSetting('reelLength', formatLengthInput(reelLength, unit), (text) =>
    parseReelLength(text, unit, reelLength),
  );
  return (
    <Columns minColumnWidth={120}>
      <TextField
        label="Spare"
        placeholder="None"
        keyboard="integer"
        suffix="%"
        selectTextOnFocus
        {...spareField}
      />
      <LengthField label="Reel length" placeholder="Not set" unit={unit} {...reelField} />
    </Columns>
  );
}
