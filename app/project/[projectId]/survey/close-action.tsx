import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { CloseActionScreen } from '@/components/survey/actions/CloseActionScreen';
import { useSurvey } from '@/hooks/survey/useSurvey';

export default function CloseActionRoute(): ReactElement {
  const { areaId, sourceId } = useLocalSearchParams<{ areaId: string; sourceId: string }>();
  const action = useSurvey().actions.find(
    ({ area, source }) => area.id === areaId && source.id === sourceId,
  );
  return action ? <CloseActionScreen action={action} /> : <NotFoundScreen />;
}
