import { countBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ColourSwatch } from '@/components/colours/ColourSwatch';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useCables } from '@/hooks/cables/useCables';
import { useCatalog } from '@/hooks/useCatalog';
import type { CableEnd } from '@/lib/cables/cable';
import { listUsedEnds } from '@/lib/cables/usedEnds';
import { describeEnd, describeHeatshrink } from '@/lib/cables/wording';
import { joinDetails } from '@/lib/text/phrases';

/** A chip spells out its heatshrink only where two ends differ in nothing else. */
export function UsedEnds({ onPick }: { onPick(end: CableEnd): void }): ReactElement | null {
  const catalog = useCatalog();
  const cables = useCables();
  const ends = useMemo(() => listUsedEnds(cables), [cables]);
  if (ends.length === 0) return null;

  const countsByName = countBy(ends, (end) => describeEnd(end, catalog));
  return (
    <View>
      <Text variant="caption" color="quiet">
        Used in this project
      </Text>
      <ChipRow>
        {ends.map((end, index) => {
          const name = describeEnd(end, catalog);
          const fullName = joinDetails(name, end.hsEnabled && describeHeatshrink(end));
          return (
            <Chip
              key={index}
              label={countsByName[name] === 1 ? name : fullName}
              accessibleName={fullName}
              leading={end.hsEnabled ? <ColourSwatch colour={end.hsColour} size={14} /> : null}
              onPress={() => onPick(end)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
