import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useDismissGuard } from '@/components/ui/overlays/Overlay';
import { Panel } from '@/components/ui/overlays/Panel';
import { FormBody } from './FormBody';
import type { FormBodyProps } from './FormBody';

interface FormPanelProps extends FormBodyProps {
  title: string;
  submitLabel?: string;
  onClose(): void;
}

/** The panel around a `useRecordForm` that opens in an `Overlay` instead of on a route. */
export function FormPanel({
  form,
  title,
  submitLabel = 'Save',
  onClose,
  children,
}: FormPanelProps): ReactElement {
  useDismissGuard(form.requestLeave);
  return (
    <Panel
      title={title}
      onClose={() => form.requestLeave(onClose)}
      footer={<Button label={submitLabel} onPress={form.submit} />}
    >
      <FormBody form={form}>{children}</FormBody>
    </Panel>
  );
}
