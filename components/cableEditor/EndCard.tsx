import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EndArt } from '@/components/art/ConnectorArt';
import { ColourSwatch } from '@/components/colours/ColourSwatch';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { useFieldBoxStyle } from '@/components/ui/fieldStyles';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCatalog } from '@/hooks/useCatalog';
import type { CableEnd } from '@/lib/cables/cable';
import { createEndFormSchema, isEndChosen, toCableEnd } from '@/lib/cables/endForm';
import type { EndValues } from '@/lib/cables/endForm';
import {
  describeHeatshrink,
  describeTerminalFerrules,
  describeTermination,
} from '@/lib/cables/wording';
import { SPACING } from '@/theme/metrics';

/** Uses no-break spaces, so that a narrow card never parts the figure from its unit. */
function keepCutLengthTogether(description: string): string {
  return description.replace(/cut [^,]+$/, (cutLength) => cutLength.replace(/ /g, '\u00A0'));
}

function EndSummary({ end }: { end: CableEnd }): ReactElement {
  const ferrulesText = describeTerminalFerrules(end);
  return (
    <>
      <HStack wrap>
        <EndArt end={end} view="face" width={36} />
        <Text variant="medium" style={styles.name}>
          {describeTermination(end, useCatalog())}
        </Text>
      </HStack>
      {ferrulesText ? <Text variant="caption">{ferrulesText}</Text> : null}
      <HStack style={styles.heatshrink}>
        {end.hsEnabled ? <ColourSwatch colour={end.hsColour} /> : null}
        <Text variant="caption" color="quiet">
          {keepCutLengthTogether(describeHeatshrink(end))}
        </Text>
      </HStack>
    </>
  );
}

interface EndCardProps {
  title: string;
  values: EndValues;
  /** A save has been refused because of this end. Before that, what it lacks is only a hint. */
  isInvalid: boolean;
  onPress(): void;
}

export function EndCard({ title, values, isInvalid, onPress }: EndCardProps): ReactElement {
  const catalog = useCatalog();
  const schema = useMemo(() => createEndFormSchema(catalog), [catalog]);
  const validationMessage = schema
    .safeParse(values)
    .error?.issues.map(({ message }) => message)
    .join(' ');
  const error = isInvalid ? validationMessage : undefined;
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error) });
  const isChosen = isEndChosen(values);
  return (
    <View style={styles.field}>
      <Touchable onPress={onPress} style={[boxStyle, styles.box]}>
        <HStack>
          <Text variant="control" grow>
            {title}
          </Text>
          <Icon icon={ChevronRight} size={18} />
        </HStack>
        {isChosen ? <EndSummary end={toCableEnd(values)} /> : <Text color="quiet">Choose</Text>}
      </Touchable>
      <FieldMessage error={error} hint={isChosen ? validationMessage : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  box: {
    flexGrow: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  name: { flexGrow: 1, flexBasis: 90 },
  heatshrink: { gap: 6 },
});
