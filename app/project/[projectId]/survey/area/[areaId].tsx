import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AreaScreen } from '@/components/survey/area/AreaScreen';
import { PAGES } from '@/lib/survey/pages';

export default function AreaRoute(): ReactElement {
  const params = useLocalSearchParams<{ areaId: string; page?: string; questionId?: string }>();
  const page = PAGES.find((candidate) => candidate === params.page);
  return (
    <AreaScreen
      areaId={params.areaId}
      initialPosition={page ? { page, questionId: params.questionId || null } : undefined}
      onSwitchArea={(areaId) =>
        router.setParams({ areaId, page: undefined, questionId: undefined })
      }
    />
  );
}
