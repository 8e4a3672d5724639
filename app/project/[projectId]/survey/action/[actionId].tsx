import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordRoute } from '@/components/forms/RecordRoute';
import { CustomActionEditor } from '@/components/survey/actions/CustomActionEditor';
import { useProjectRows } from '@/hooks/useProject';

export default function CustomActionEditorRoute(): ReactElement {
  const { actionId } = useLocalSearchParams<{ actionId: string }>();
  const actions = useProjectRows('customActions');
  return (
    <RecordRoute recordId={actionId} records={actions}>
      {(action) => <CustomActionEditor action={action} />}
    </RecordRoute>
  );
}
