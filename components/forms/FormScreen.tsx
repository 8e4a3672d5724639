import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/screen/Screen';
import type { ScreenProps } from '@/components/ui/screen/Screen';
import type { FormController } from '@/hooks/forms/useRecordForm';
import { navigateBack } from '@/hooks/navigateBack';
import { FormBody } from './FormBody';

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
  return (
    <Screen
      {...headerProps}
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
      <FormBody form={form}>{children}</FormBody>
    </Screen>
  );
}
