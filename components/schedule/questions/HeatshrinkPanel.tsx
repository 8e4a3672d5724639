import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { HeatshrinkFields } from '@/components/endPicker/HeatshrinkFields';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import type { Heatshrink } from '@/lib/cables/cable';
import { toHeatshrinkValues } from '@/lib/cables/heatshrinkForm';
import type { HeatshrinkValues } from '@/lib/cables/heatshrinkForm';
import { heatshrinkAnswerSchema } from '@/lib/schedule/answers';

interface HeatshrinkPanelProps {
  initialHeatshrink: Heatshrink;
  onDone(heatshrink: Heatshrink): void;
  onClose(): void;
}

export function HeatshrinkPanel({
  initialHeatshrink,
  onDone,
  onClose,
}: HeatshrinkPanelProps): ReactElement {
  const { control, formState, getValues, handleSubmit, reset, trigger } = useForm<
    HeatshrinkValues,
    unknown,
    Heatshrink
  >({
    defaultValues: toHeatshrinkValues(initialHeatshrink),
    resolver: standardSchemaResolver(heatshrinkAnswerSchema),
  });
  const { errors, isSubmitted } = formState;
  // Every field has a default value, so none is missing.
  const values = useWatch({ control }) as HeatshrinkValues;

  function patchValues(patch: Partial<HeatshrinkValues>): void {
    reset({ ...getValues(), ...patch }, { keepErrors: true, keepIsSubmitted: true });
    if (isSubmitted) void trigger();
  }

  return (
    <Panel
      title="Heatshrink"
      onClose={onClose}
      footer={<Button label="Done" onPress={handleSubmit(onDone)} />}
    >
      <ScrollBody>
        <HeatshrinkFields values={values} errors={errors} onChange={patchValues} />
      </ScrollBody>
    </Panel>
  );
}
