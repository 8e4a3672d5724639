import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { ErrorRefContext } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import type { ScreenProps } from '@/components/ui/screen/Screen';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import type { FormController } from '@/hooks/forms/useRecordForm';
import { useScrollToFirstError } from '@/hooks/forms/useScrollToFirstError';
import { navigateBack } from '@/hooks/navigateBack';

interface FormScreenProps extends Omit<ScreenProps, 'leading' | 'footer'> {
  form: FormController;
  submitLabel?: string;
  /** A button beside Save. */
  secondaryAction?: ReactNode;
  /** Closes a form that is not a route of its own, such as a detail pane. */
  onClose?(): void;
}

/** The screen around a `useRecordForm`. */
export function FormScreen({
  form,
  submitLabel = 'Save',
  secondaryAction,
  onClose,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const { scrollRef, contentRef, registerErrorView } = useScrollToFirstError(
    form.failedSubmitCount,
  );
  const { draftOffer } = form;
  return (
    <ScrollScreen
      {...headerProps}
      scrollRef={scrollRef}
      contentRef={contentRef}
      leading={
        <IconButton
          icon={X}
          label="Close"
          onPress={onClose ? () => form.requestLeave(onClose) : navigateBack}
        />
      }
      footer={
        <Columns>
          {secondaryAction}
          <Button label={submitLabel} onPress={form.submit} />
        </Columns>
      }
    >
      {draftOffer ? (
        <Notice
          icon={History}
          lead="Unsaved draft."
          message="You left this form before saving it."
          actions={[
            { label: 'Discard draft', onPress: draftOffer.discard },
            { label: 'Restore draft', onPress: draftOffer.restore },
          ]}
        />
      ) : null}
      <ErrorRefContext value={registerErrorView}>{children}</ErrorRefContext>
    </ScrollScreen>
  );
}
