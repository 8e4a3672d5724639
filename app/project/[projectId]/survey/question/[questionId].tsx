import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { CustomQuestionEditor } from '@/components/survey/area/CustomQuestionEditor';
import { useProjectRows } from '@/hooks/useProject';
import type { Scope, Section } from '@/lib/survey/questions';

export default function CustomQuestionEditorRoute(): ReactElement {
  const { questionId, section, scope } = useLocalSearchParams<{
    questionId: string;
    section?: Section;
    scope?: Scope;
  }>();
  const questions = useProjectRows('customQuestions');
  return (
    <RecordRoute recordId={questionId} records={questions}>
      {(question) => <CustomQuestionEditor question={question} section={section} scope={scope} />}
    </RecordRoute>
  );
}
