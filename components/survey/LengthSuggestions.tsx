import { union } from 'es-toolkit';
import Ruler from 'lucide-react-native/icons/ruler';
import Spline from 'lucide-react-native/icons/spline';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useLengthUnit, useProjectTables } from '@/hooks/useProject';
import { describeFromTo } from '@/lib/cables/wording';
import { ESTIMATE_TABLES, findEstimateBasis, listMatchingRoutes } from '@/lib/survey/estimateBasis';
import type { MeasuredRoute, RoomPair } from '@/lib/survey/estimateBasis';
import { formatLength } from '@/lib/units/length';
import { ESTIMATE_TITLE, EstimatePanel } from './routes/EstimatePanel';

const MAX_ROUTE_CHIP_COUNT = 3;

interface LengthSuggestionsProps extends RoomPair {
  /** `length` is in micrometres. */
  onPick(suggestion: { length: number; estimated: boolean }): void;
}

/** The lengths that the survey offers for a cable. Routes between its own rooms come first. */
export function LengthSuggestions({
  fromRoomId,
  toRoomId,
  onPick,
}: LengthSuggestionsProps): ReactElement | null {
  const tables = useProjectTables(ESTIMATE_TABLES);
  const unit = useLengthUnit();
  const [openPicker, setOpenPicker] = useState<'estimate' | 'routes' | null>(null);
  const basis = useMemo(
    () => findEstimateBasis(tables, { fromRoomId, toRoomId }),
    [tables, fromRoomId, toRoomId],
  );
  const routes = union(
    listMatchingRoutes(tables.measuredRoutes, { fromRoomId, toRoomId }),
    tables.measuredRoutes,
  );
  if (!basis && routes.length === 0) return null;

  const closePicker = (): void => setOpenPicker(null);
  const pickRoute = ({ length }: MeasuredRoute): void => onPick({ length, estimated: false });
  const describeRoute = ({ name, length }: MeasuredRoute): string =>
    `${name}, ${formatLength(length, unit)}`;

  return (
    <>
      <ChipRow>
        {basis ? (
          <Chip
            label="Estimate"
            accessibleName={ESTIMATE_TITLE}
            leading={<Icon icon={Ruler} size={16} />}
            onPress={() => setOpenPicker('estimate')}
          />
        ) : null}
        {routes.slice(0, MAX_ROUTE_CHIP_COUNT).map((route) => (
          <Chip
            key={route.id}
            label={describeRoute(route)}
            leading={<Icon icon={Spline} size={16} />}
            onPress={() => pickRoute(route)}
          />
        ))}
        {routes.length > MAX_ROUTE_CHIP_COUNT ? (
          <Chip label="All measured routes" onPress={() => setOpenPicker('routes')} />
        ) : null}
      </ChipRow>
      {openPicker === 'routes' ? (
        <Sheet title="Measured routes" onClosed={closePicker}>
          {(close) =>
            routes.map((route) => (
              <OptionRow
                key={route.id}
                label={describeRoute(route)}
                description={describeFromTo(route, tables.rooms)}
                onPress={() => close(() => pickRoute(route))}
              />
            ))
          }
        </Sheet>
      ) : null}
      {openPicker === 'estimate' && basis ? (
        <Overlay title={ESTIMATE_TITLE} onClosed={closePicker}>
          {(close) => (
            <EstimatePanel
              basis={basis}
              unit={unit}
              onPick={(length) => close(() => onPick({ length, estimated: true }))}
              onClose={close}
            />
          )}
        </Overlay>
      ) : null}
    </>
  );
}
