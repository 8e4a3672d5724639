import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { use, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormScrollRefContext } from '@/components/forms/FormBody';
import { FormTextField } from '@/components/forms/FormFields';
import { FormRoomField } from '@/components/rooms/RoomField';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { Icon } from '@/components/ui/Icon';
import { VStack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePartialDesign } from '@/hooks/cables/useCableForm';
import type { CableForm } from '@/hooks/cables/useCableForm';
import { useProjectRows } from '@/hooks/useProject';
import { describeFromTo } from '@/lib/cables/wording';
import { joinDetails } from '@/lib/text/phrases';
import { SPACING } from '@/theme/metrics';

function Summary({ form }: { form: CableForm }): ReactElement {
  const design = usePartialDesign(form);
  const summary = joinDetails(
    describeFromTo(design, useProjectRows('rooms')),
    design.bought && 'Bought ready-made',
    design.throughVoid && 'Through a void',
    design.note?.trim(),
  );
  return summary ? (
    <Text variant="strong" numberOfLines={2}>
      {summary}
    </Text>
  ) : (
    <Text color="quiet">Optional</Text>
  );
}

function SwapRoomsChip({ form }: { form: CableForm }): ReactElement | null {
  const [fromRoomId, toRoomId] = useWatch({
    control: form.control,
    name: ['fromRoomId', 'toRoomId'],
  });
  if (fromRoomId === toRoomId) return null;
  return (
    <ChipRow wrap>
      <Chip
        label="Swap From and To"
        onPress={() => form.patchValues({ fromRoomId: toRoomId, toRoomId: fromRoomId })}
      />
    </ChipRow>
  );
}

function Switches({ form }: { form: CableForm }): ReactElement {
  const { bought, throughVoid } = usePartialDesign(form);
  return (
    <>
      <SwitchRow
        label="Bought ready-made"
        description="Listed to buy, with nothing to cut"
        value={bought}
        onChange={(value) => form.patchValues({ bought: value })}
      />
      <SwitchRow
        label="Through a ceiling or floor void"
        description="Checked against the survey for plenum rating"
        value={throughVoid}
        onChange={(value) => form.patchValues({ throughVoid: value })}
      />
    </>
  );
}

/** The fields that most cables leave alone, collapsed under a summary. */
export function OptionalFields({ form }: { form: CableForm }): ReactElement {
  const { control } = form;
  const [isExpanded, setIsExpanded] = useState(false);
  const scrollRef = use(FormScrollRefContext);

  useEffect(() => {
    if (!isExpanded) return;
    // The scroll view learns its new content size in the next frame.
    const frame = requestAnimationFrame(() => scrollRef?.current?.scrollToEnd());
    return () => cancelAnimationFrame(frame);
  }, [isExpanded, scrollRef]);

  return (
    <Card gap="xs" style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <VStack gap="none" grow>
          <Text variant="caption" color="quiet">
            From, to and note
          </Text>
          <Summary form={form} />
        </VStack>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isExpanded ? (
        <VStack style={styles.fields}>
          <Columns>
            <FormRoomField control={control} name="fromRoomId" label="From" />
            <FormRoomField control={control} name="toRoomId" label="To" />
          </Columns>
          <SwapRoomsChip form={form} />
          <FormTextField
            control={control}
            name="note"
            label="Note"
            placeholder="Printed on the pull list"
            multiline
          />
          <Switches form={form} />
        </VStack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: 10 },
  fields: { paddingBottom: SPACING.md },
});
