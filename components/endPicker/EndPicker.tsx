import type { ReactElement } from 'react';
import { EndArt } from '@/components/art/ConnectorArt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorRefContext } from '@/components/ui/FieldMessage';
import { toOptions } from '@/components/ui/option';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VStack } from '@/components/ui/Stack';
import { useEndForm } from '@/hooks/cables/useEndForm';
import type { EndPickerRequest } from '@/hooks/cables/useEndPicker';
import { useScrollToFirstError } from '@/hooks/forms/useScrollToFirstError';
import { isEndChosen, toCableEnd } from '@/lib/cables/endForm';
import { ConnectorFields, ConnectorCountField } from './ConnectorFields';
import { FerruleFields } from './FerruleFields';
import { HeatshrinkFields } from './HeatshrinkFields';

const KIND_OPTIONS = toOptions({ connector: 'Connector', ferrule: 'Ferrule' });

export function EndPicker({
  request,
  onClose,
}: {
  request: EndPickerRequest;
  onClose(): void;
}): ReactElement {
  const { title, cableSpecId = null } = request;
  const form = useEndForm(request, onClose);
  const { values, errors, patchValues } = form;
  const { scrollRef, contentRef, registerErrorView } = useScrollToFirstError(
    form.failedSubmitCount,
  );
  const isChosen = isEndChosen(values);

  return (
    <Panel
      title={title}
      onClose={onClose}
      footer={isChosen ? <Button label="Done" onPress={form.submit} /> : null}
    >
      <ScrollBody scrollRef={scrollRef} contentRef={contentRef}>
        <ErrorRefContext value={registerErrorView}>
          <SegmentedControl
            label="Kind of end"
            options={KIND_OPTIONS}
            value={values.kind}
            onChange={(kind) => patchValues({ kind })}
          />
          {values.kind === 'connector' ? (
            <ConnectorFields
              form={form}
              onStepChange={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
              cableSpecId={cableSpecId}
            />
          ) : (
            <Card>
              <VStack align="center">
                <EndArt end={toCableEnd(values)} width={140} />
              </VStack>
              <FerruleFields form={form} cableSpecId={cableSpecId} />
            </Card>
          )}
          {isChosen ? (
            <HeatshrinkFields values={values} errors={errors} onChange={patchValues} />
          ) : null}
          {isChosen && values.kind === 'connector' ? <ConnectorCountField form={form} /> : null}
        </ErrorRefContext>
      </ScrollBody>
    </Panel>
  );
}
