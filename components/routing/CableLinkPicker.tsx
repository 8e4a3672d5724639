import CableIcon from 'lucide-react-native/icons/cable';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { ColourSwatch } from '@/components/colours/ColourSwatch';
import { IconDrawing } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { Panel } from '@/components/ui/overlays/Panel';
import { ListBody } from '@/components/ui/screen/ListBody';
import { useCables } from '@/hooks/cables/useCables';
import { useAppliedQuery } from '@/hooks/routing/useAppliedQuery';
import { useCatalog } from '@/hooks/useCatalog';
import { useProjectRows } from '@/hooks/useProject';
import { createCableSearch } from '@/lib/cableList/searchCables';
import type { Cable } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';
import { describeFromTo } from '@/lib/cables/wording';
import { joinDetails } from '@/lib/text/phrases';

interface CableLinkPickerProps {
  cableId: string | null;
  onPick(cableId: string | null): void;
  onClose(): void;
}

/** Picks one of the project's cables. */
export function CableLinkPicker({ cableId, onPick, onClose }: CableLinkPickerProps): ReactElement {
  const cables = useCables();
  const catalog = useCatalog();
  const rooms = useProjectRows('rooms');
  const [query, setQuery] = useState('');
  const appliedQuery = useAppliedQuery(query);
  const searchCables = useMemo(() => createCableSearch(catalog, rooms), [catalog, rooms]);
  const matches = useMemo(
    () => searchCables(cables, appliedQuery),
    [searchCables, cables, appliedQuery],
  );
  const describeCable = (cable: Cable): string =>
    joinDetails(
      catalog.cableSpecs.getById(cable.cableSpecId).name,
      cable.jacketColour,
      describeFromTo(cable, rooms),
    );

  return (
    <Panel title="Cable" onClose={onClose}>
      <ListBody
        search={{ query, placeholder: 'Search by label, cable or room', onChangeQuery: setQuery }}
        listHeader={
          cableId ? (
            <OptionRow label="None" isSelected={false} onPress={() => onPick(null)} />
          ) : null
        }
        items={matches}
        rowGap={0}
        renderItem={(cable) => (
          <OptionRow
            label={formatLabel(cable)}
            description={describeCable(cable)}
            leading={<ColourSwatch colour={cable.jacketColour} />}
            isSelected={cable.id === cableId}
            onPress={() => onPick(cable.id)}
          />
        )}
        emptyState={{
          drawing: <IconDrawing icon={CableIcon} />,
          title: 'No cables yet',
          message: 'Save the route without one, and link it once the cable is in the list.',
        }}
      />
    </Panel>
  );
}
