import History from 'lucide-react-native/icons/history';
import type { ReactElement, ReactNode } from 'react';
import { ErrorRefContext } from '@/components/ui/FieldMessage';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import type { FormController } from '@/hooks/forms/useRecordForm';
import { useScrollToFirstError } from '@/hooks/forms/useScrollToFirstError';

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
      <ErrorRefContext value={registerErrorView}>{children}</ErrorRefContext>
    </ScrollBody>
  );
}
