import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { FamilyScreen } from '@/components/catalogScreens/FamilyScreen';
import { useCatalog } from '@/hooks/useCatalog';

export default function FamilyRoute(): ReactElement {
  const { familyId } = useLocalSearchParams<{ familyId: string }>();
  const family = useCatalog().connectorFamilies.findById(familyId);
  return family ? <FamilyScreen family={family} /> : <NotFoundScreen />;
}
