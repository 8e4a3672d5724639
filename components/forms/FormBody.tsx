import History from 'lucide-react-native/icons/history';
import { createContext } from 'react';
import type { ReactElement, ReactNode, RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ErrorRefContext } from '@/components/ui/FieldMessage';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import type { FormController } from '@/hooks/forms/useRecordForm';
import { useScrollToFirstError } from '@/hooks/forms/useScrollToFirstError';

/** Lets a field scroll its form, to show what it has just expanded. */
export const FormScrollRefContext =
  createContext<RefObject<KeyboardAwareScrollViewRef | null> | null>(null);

export interface FormBodyProps {
  form: FormController;
  children: ReactNode;
}

/** A form's scrolling fields. It offers a kept draft, and scrolls to the first error. */
export function FormBody({ form, children }: FormBodyProps): ReactElement {
  const { draftOffer, failedSubmitCount } = form;
  const { scrollRef, contentRef, registerErrorView } = useScrollToFirstError(failedSubmitCount);
  return (
    <ScrollBody scrollRef={scrollRef} contentRef={contentRef}>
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
      <FormScrollRefContext value={scrollRef}>
        <ErrorRefContext value={registerErrorView}>{children}</ErrorRefContext>
      </FormScrollRefContext>
    </ScrollBody>
  );
}
