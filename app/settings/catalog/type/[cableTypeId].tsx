import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { CableTypeScreen } from '@/components/catalogScreens/CableTypeScreen';
import { useCatalog } from '@/hooks/useCatalog';

export default function CableTypeRoute(): ReactElement {
  const { cableTypeId } = useLocalSearchParams<{ cableTypeId: string }>();
  const cableType = useCatalog().cableTypes.findById(cableTypeId);
  return cableType ? <CableTypeScreen cableType={cableType} /> : <NotFoundScreen />;
}
