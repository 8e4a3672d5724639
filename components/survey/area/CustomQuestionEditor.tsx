import type { ReactElement } from 'react';
import { FormSegmentedField, FormSelectField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { toOptions } from '@/components/ui/option';
import { useChildRowForm } from '@/hooks/projects/useChildRowForm';
import { useProjectSelector } from '@/hooks/useProject';
import type { Row } from '@/lib/db/tables';
import { customQuestionFormSchema } from '@/lib/survey/forms';
import type { Scope, Section } from '@/lib/survey/questions';
import { SECTION_LABELS } from '@/lib/survey/wording';

const KIND_OPTIONS = toOptions({
  yesno: 'Yes / no',
  length: 'Length',
  number: 'Number',
  text: 'Text',
});
const SCOPE_OPTIONS = toOptions({ site: 'Once', room: 'In each room' });

interface CustomQuestionEditorProps {
  question: Row<'customQuestions'> | undefined;
  /** The defaults for a new question. */
  section?: Section;
  scope?: Scope;
}

export function CustomQuestionEditor({
  question,
  section = 'power',
  scope = 'room',
}: CustomQuestionEditorProps): ReactElement {
  const hasAnswers = useProjectSelector((data) =>
    data.surveyAnswers.some((answer) => answer.questionId === question?.id),
  );
  const form = useChildRowForm({
    table: 'customQuestions',
    rowId: question?.id,
    schema: customQuestionFormSchema,
    initialValues: {
      text: question?.text ?? '',
      kind: question?.kind ?? 'yesno',
      scope: question?.scope ?? scope,
      section: question?.section ?? section,
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={question ? 'Edit question' : 'New question'}>
      <FormTextField
        control={control}
        name="text"
        label="Question"
        multiline
        autoFocus={!question}
      />
      <FormSelectField
        control={control}
        name="section"
        label="Section"
        options={toOptions(SECTION_LABELS)}
      />
      {hasAnswers ? (
        <FieldMessage hint="It has been answered, so its kind of answer and where it is asked stay as they are." />
      ) : (
        <>
          <FormSegmentedField control={control} name="kind" label="Answer" options={KIND_OPTIONS} />
          <FormSegmentedField
            control={control}
            name="scope"
            label="Ask it"
            options={SCOPE_OPTIONS}
          />
        </>
      )}
    </FormScreen>
  );
}
