import { union, uniqBy } from 'es-toolkit';
import Ruler from 'lucide-react-native/icons/ruler';
import Spline from 'lucide-react-native/icons/spline';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { useOverlays } from '@/hooks/useOverlays';
import { useLengthUnit, useProjectTables } from '@/hooks/useProject';
import { ESTIMATE_TABLES, listEstimateBases, listMatchingRoutes } from '@/lib/survey/estimateBasis';
import type { EstimateBasis, RoomPair } from '@/lib/survey/estimateBasis';
import { formatLength } from '@/lib/units/length';
import { ESTIMATE_TITLE, EstimatePanel } from './routes/EstimatePanel';

const MAX_ROUTE_CHIP_COUNT = 3;

interface LengthSuggestionsProps extends RoomPair {
  /** `length` is in micrometres. `roomId` is the room chosen for a cable that named none. */
  onPick(suggestion: { length: number; estimated: boolean; roomId?: string }): void;
}

/** The lengths that the survey offers for a cable. Routes between its own rooms come first. */
export function LengthSuggestions({
  fromRoomId,
  toRoomId,
  onPick,
}: LengthSuggestionsProps): ReactElement | null {
  const tables = useProjectTables(ESTIMATE_TABLES);
  const unit = useLengthUnit();
  const { showMenu } = useOverlays();
  const [openBasis, setOpenBasis] = useState<EstimateBasis>();
  const bases = useMemo(
    () => listEstimateBases(tables, { fromRoomId, toRoomId }),
    [tables, fromRoomId, toRoomId],
  );
  const matchingRoutes = listMatchingRoutes(tables.measuredRoutes, { fromRoomId, toRoomId });
  const routeItems = union(matchingRoutes, tables.measuredRoutes).map(({ id, name, length }) => ({
    id,
    label: `${name}, ${formatLength(length, unit)}`,
    icon: Spline,
    onPress: () => onPick({ length, estimated: false }),
  }));
  if (bases.length === 0 && routeItems.length === 0) return null;

  function startEstimate(): void {
    if (bases.length === 1) return setOpenBasis(bases[0]);
    const items = bases.map((basis) => ({
      label: basis.rooms.map((room) => room.name).join(', '),
      icon: Ruler,
      onPress: () => setOpenBasis(basis),
    }));
    showMenu({ title: 'Estimate in which room?', items });
  }

  return (
    <>
      <ChipRow>
        {bases.length > 0 ? (
          <Chip
            label="Estimate"
            accessibleName={ESTIMATE_TITLE}
            leading={<Icon icon={Ruler} size={16} />}
            onPress={startEstimate}
          />
        ) : null}
        {routeItems.slice(0, MAX_ROUTE_CHIP_COUNT).map(({ id, label, icon, onPress }) => (
          <Chip key={id} label={label} leading={<Icon icon={icon} size={16} />} onPress={onPress} />
        ))}
        {routeItems.length > MAX_ROUTE_CHIP_COUNT ? (
          <Chip
            label="All measured routes"
            onPress={() =>
              showMenu({
                title: 'Measured routes',
                items: uniqBy(routeItems, (item) => item.label),
              })
            }
          />
        ) : null}
      </ChipRow>
      {openBasis ? (
        <Overlay title={ESTIMATE_TITLE} onClosed={() => setOpenBasis(undefined)}>
          {(close) => (
            <EstimatePanel
              basis={openBasis}
              unit={unit}
              onPick={(length) =>
                close(() => onPick({ length, estimated: true, roomId: openBasis.chosenRoomId }))
              }
              onClose={close}
            />
          )}
        </Overlay>
      ) : null}
    </>
  );
}
