import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconDrawing } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { Text } from '@/components/ui/Text';
import { useCables } from '@/hooks/cables/useCables';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject } from '@/hooks/useProject';
import { formatLength } from '@/lib/units/length';

export function CablesScreen(): ReactElement {
  const { name, lengthUnit } = useProject();
  const openScreen = useOpenProjectScreen();
  return (
    <ListScreen
      title="Cables"
      subtitle={name}
      addAction={{ label: 'Add cable', onPress: () => openScreen('cable/new') }}
      items={useCables()}
      renderItem={({ id, label, quantity, lengthEach }) => (
        <Card onPress={() => openScreen(`cable/${id}`)}>
          <Text variant="mono">{label}</Text>
          <Text>{`${quantity} × ${formatLength(lengthEach, lengthUnit)}`}</Text>
          <Text variant="total">{formatLength(quantity * lengthEach, lengthUnit)}</Text>
        </Card>
      )}
      emptyState={{
        drawing: <IconDrawing icon={Cable} />,
        title: 'No cables yet',
        message: 'Describe each cable end by end, and the totals and the pull list follow.',
      }}
    />
  );
}
