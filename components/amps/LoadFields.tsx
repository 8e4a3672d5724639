import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/forms/FormFields';
import type { FieldBinding } from '@/components/forms/FormFields';
import { Notice } from '@/components/ui/Notice';
import { describeTypedTaps } from '@/lib/amps/ampForms';
import type { ChannelFormValues } from '@/lib/amps/ampForms';
import { isConstantVoltage } from '@/lib/amps/channels';

interface LoadFieldsProps extends Pick<FieldBinding<ChannelFormValues>, 'control'> {
  onClearLoad(): void;
}

/** A channel's load, and on a 70 V or 100 V line the taps that can give it. */
export function LoadFields({ control, onClearLoad }: LoadFieldsProps): ReactElement {
  const [mode, tapsText, loadText] = useWatch({ control, name: ['mode', 'tapWatts', 'loadOhms'] });
  const tapLoadText = describeTypedTaps(mode, tapsText);
  const hasTypedLoad = loadText.trim() !== '';
  return (
    <>
      {isConstantVoltage(mode) ? (
        <FormTextField
          control={control}
          name="tapWatts"
          label="Sum of the taps"
          placeholder="90, or 8 x 7.5 + 30"
          keyboard="punctuation"
          suffix="W"
        />
      ) : null}
      {tapLoadText ? (
        <Notice
          tone={hasTypedLoad ? 'caution' : 'good'}
          icon={Sigma}
          lead={`${tapLoadText}.`}
          message={hasTypedLoad ? 'The load typed below is used instead.' : 'This is the load.'}
          actions={hasTypedLoad ? [{ label: 'Use the taps', onPress: onClearLoad }] : []}
        />
      ) : null}
      <FormTextField
        control={control}
        name="loadOhms"
        label="Load"
        placeholder={tapLoadText ? 'From the taps' : 'Optional'}
        keyboard="decimal"
        suffix="Ω"
      />
    </>
  );
}
