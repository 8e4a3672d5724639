import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProjectSelector } from '@/hooks/useProject';
import { listRoomUses } from '@/lib/rooms/deleteRoom';
import { joinDetails } from '@/lib/text/phrases';
import { createSearchMatcher } from '@/lib/text/search';
import { FloorPlanDrawing } from '../SurveyDrawings';
import { useRoomActions } from './useRoomActions';

/** The project's one list of rooms and places, surveyed or not. */
export function RoomsScreen(): ReactElement {
  const data = useProjectSelector((projectData) => projectData);
  const openScreen = useOpenProjectScreen();
  const { openMenu } = useRoomActions();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const addAction = { label: 'Add rooms', onPress: () => openScreen('survey/add-rooms') };

  return (
    <ListScreen
      title="Rooms and places"
      subtitle={data.project.name}
      addAction={addAction}
      search={{ query, onChangeQuery: setQuery, placeholder: 'Search by name' }}
      items={data.rooms.filter((room) => matchesQuery(room.name))}
      renderItem={({ id, name, surveyed }) => (
        <RowCard
          onPress={() => openMenu(id)}
          onOpenMenu={() => openMenu(id)}
          header={
            <>
              <Icon icon={surveyed ? Square : MapPin} color="accent" />
              <Text variant="strong" grow>
                {name}
              </Text>
            </>
          }
        >
          <HStack justify="space-between" wrap>
            <Text variant="caption" color="quiet">
              {joinDetails(...listRoomUses(data, id)) || 'No cables or photos'}
            </Text>
            {surveyed ? null : <Badge label="Not surveyed" />}
          </HStack>
        </RowCard>
      )}
      emptyState={{
        drawing: <FloorPlanDrawing />,
        title: 'No rooms yet',
        message: 'Cables, endpoints and the survey share one list of rooms and places.',
        action: { ...addAction, icon: Plus },
      }}
    />
  );
}
