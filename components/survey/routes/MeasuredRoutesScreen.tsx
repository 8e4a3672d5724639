import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { NEW_RECORD_ID } from '@/components/forms/RecordRoute';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { RowCard } from '@/components/ui/RowCard';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useLengthUnit, useProjectRows } from '@/hooks/useProject';
import { describeFromTo } from '@/lib/cables/wording';
import { formatLength } from '@/lib/units/length';
import { RouteDrawing } from '../SurveyDrawings';
import { DimensionLine } from './DimensionLine';

const ROW_CONFIG: ChildRowConfig<'measuredRoutes'> = {
  table: 'measuredRoutes',
  editorPath: 'survey/route',
  getName: (route) => route.name,
};

export function MeasuredRoutesScreen(): ReactElement {
  const routes = useProjectRows('measuredRoutes');
  const rooms = useProjectRows('rooms');
  const unit = useLengthUnit();
  const openScreen = useOpenProjectScreen();
  const { openEditor, openMenu } = useChildRowActions(ROW_CONFIG);
  const longestLength = Math.max(...routes.map((route) => route.length));
  const addAction = {
    label: 'Add route',
    onPress: () => openScreen(`survey/route/${NEW_RECORD_ID}`),
  };

  return (
    <ListScreen
      title="Measured routes"
      subtitle="Offered as cable lengths"
      addAction={addAction}
      items={routes}
      renderItem={(route) => (
        <RowCard
          onPress={() => openEditor(route)}
          onOpenMenu={() => openMenu(route)}
          header={<Text variant="strong">{route.name}</Text>}
        >
          <DimensionLine fraction={route.length / longestLength} />
          <HStack>
            <Text variant="caption" color="quiet" grow>
              {describeFromTo(route, rooms)}
            </Text>
            <Text variant="total">{formatLength(route.length, unit)}</Text>
          </HStack>
        </RowCard>
      )}
      emptyState={{
        drawing: <RouteDrawing />,
        title: 'No routes measured',
        message: 'Measure a run on site, and it is offered as a length when you add its cable.',
        action: { ...addAction, icon: Plus },
      }}
    />
  );
}
