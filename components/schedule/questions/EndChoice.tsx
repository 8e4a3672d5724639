import { compact, uniqWith } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EndArt } from '@/components/art/ConnectorArt';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { OptionTile } from '@/components/ui/OptionTile';
import { VStack } from '@/components/ui/Stack';
import { useEndPicker } from '@/hooks/cables/useEndPicker';
import { useCatalog } from '@/hooks/useCatalog';
import { useLengthUnit, useProjectTables } from '@/hooks/useProject';
import { areEndsEqual, BLANK_END } from '@/lib/cables/cable';
import type { CableEnd } from '@/lib/cables/cable';
import { toEndValues } from '@/lib/cables/endForm';
import { describeEnd, describeHeatshrink } from '@/lib/cables/wording';
import { suggestEnds } from '@/lib/schedule/suggestions';
import { getDefaultHeatshrink, STANDARDS_TABLE_NAMES } from '@/lib/standards/standards';

interface EndChoiceProps {
  title: string;
  /** The name in the schedule, from which the suggestions follow. */
  text: string;
  value: CableEnd | undefined;
  onChange(end: CableEnd): void;
}

/** The likely ends as drawn tiles, and the End Picker for any other. */
export function EndChoice({ title, text, value, onChange }: EndChoiceProps): ReactElement {
  const catalog = useCatalog();
  const openEndPicker = useEndPicker('import');
  const heatshrink = getDefaultHeatshrink(useProjectTables(STANDARDS_TABLE_NAMES), useLengthUnit());
  const suggestions = useMemo(() => suggestEnds(text, catalog), [text, catalog]);
  const ends = uniqWith(compact([...suggestions, value]), areEndsEqual);

  function pickEnd(): void {
    openEndPicker({
      title,
      initialValues: toEndValues(value ?? BLANK_END, heatshrink),
      onDone: onChange,
    });
  }

  return (
    <VStack>
      {ends.length > 0 ? (
        <View role="radiogroup" aria-label={title}>
          <Grid columnCount={Math.min(ends.length, 2)}>
            {ends.map((end, index) => (
              <OptionTile
                key={index}
                label={describeEnd(end, catalog)}
                description={end.hsEnabled ? describeHeatshrink(end) : undefined}
                isSelected={value !== undefined && areEndsEqual(end, value)}
                onPress={() => onChange(end)}
              >
                <EndArt end={end} width={84} />
              </OptionTile>
            ))}
          </Grid>
        </View>
      ) : null}
      <Button
        variant="secondary"
        icon={Search}
        label={ends.length > 0 ? 'Another end' : 'Choose an end'}
        onPress={pickEnd}
      />
    </VStack>
  );
}
