import type { ReactElement } from 'react';
import { FormSegmentedField, FormSuggestField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { SaveAndNextButton } from '@/components/projects/SaveAndNextButton';
import { Columns } from '@/components/ui/Columns';
import { toOptions } from '@/components/ui/option';
import { useChildRowForm } from '@/hooks/projects/useChildRowForm';
import { useKnownNames } from '@/hooks/projects/useKnownNames';
import { useProjectTables } from '@/hooks/useProject';
import { createChannelFormSchema, toChannelFormValues } from '@/lib/amps/ampForms';
import { listAmpsWithChannels } from '@/lib/amps/channels';
import type { Channel } from '@/lib/amps/channels';
import { MODE_LABELS } from '@/lib/amps/wording';
import { syncChannelItems } from '@/lib/fat/syncItemTexts';
import { LoadFields } from './LoadFields';

export function ChannelEditor({ channel }: { channel: Channel }): ReactElement {
  const amps = listAmpsWithChannels(useProjectTables(['amps', 'ampChannels']));
  const { amp, channels = [] } = amps.find((item) => item.amp.id === channel.ampId) ?? {};
  const nextChannel = channels[channels.findIndex(({ id }) => id === channel.id) + 1];
  const otherOutputs = channels.filter(({ id }) => id !== channel.id).map(({ output }) => output);
  const suggestions = useKnownNames(['endpoints', 'rooms']);
  const form = useChildRowForm({
    table: 'ampChannels',
    rowId: channel.id,
    schema: createChannelFormSchema(channel.ampId, otherOutputs),
    initialValues: toChannelFormValues(channel),
    updateDependents: (transaction, savedChannel) =>
      syncChannelItems(transaction, channel, savedChannel),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={`Output ${channel.output}`}
      subtitle={amp?.name}
      secondaryAction={
        nextChannel ? (
          <SaveAndNextButton form={form} nextParams={{ channelId: nextChannel.id }} />
        ) : null
      }
    >
      <FormTextField
        control={control}
        name="output"
        label="Output"
        hint="As marked on the amplifier: 1, A, or 3+4 when bridged."
        keyboard="name"
        isMonospace
      />
      <FormSuggestField
        control={control}
        name="destination"
        label="Drives"
        placeholder="Optional: speakers or a zone"
        suggestions={suggestions}
      />
      <FormSegmentedField
        control={control}
        name="mode"
        label="Mode"
        options={toOptions(MODE_LABELS)}
      />
      <LoadFields control={control} onClearLoad={() => form.patchValues({ loadOhms: '' })} />
      <Columns>
        <FormTextField
          control={control}
          name="gainDb"
          label="Gain"
          placeholder="Optional"
          keyboard="punctuation"
          suffix="dB"
        />
        <FormTextField
          control={control}
          name="limiter"
          label="Limiter"
          placeholder="Optional"
          keyboard="name"
        />
      </Columns>
    </FormScreen>
  );
}
