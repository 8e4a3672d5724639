import Plus from 'lucide-react-native/icons/plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { Text } from '@/components/ui/Text';
import { useGearDrag } from '@/hooks/rack/useGearDrag';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject, useProjectTables } from '@/hooks/useProject';
import { ColorSchemeContext } from '@/hooks/useTheme';
import type { Gear } from '@/lib/rack/gear';
import { buildRackPlan, RACK_PLAN_TABLES } from '@/lib/rack/rackPlan';
import { ElevationRow } from './ElevationRow';
import { GearPanel } from './GearPanel';
import type { GearPanelProps } from './GearPanel';
import { PowerCard } from './PowerCard';
import { RackSummaryCard } from './RackSummaryCard';
import { useGearActions } from './useGearActions';
import { useRackLayout } from './useRackLayout';
import { ZeroRuGear } from './ZeroRuGear';

const RACK_DRAWING = (
  <Illustration
    shapes="M60 14h80a5 5 0 0 1 5 5v98a5 5 0 0 1-5 5H60a5 5 0 0 1-5-5V19a5 5 0 0 1 5-5z"
    lines="M66 14v108M134 14v108M66 24h68M66 40h68M66 56h68M66 92h68M74 32h22M118 32h.1M125 32h.1M74 45v6M81 45v6M88 45v6M95 45v6M102 45v6M116 48h10M74 101h26M74 107h26M74 113h26M112 107a6 6 0 1 0 12 0a6 6 0 1 0-12 0M60.5 32h.1M139.5 32h.1M60.5 48h.1M139.5 48h.1M60.5 107h.1M139.5 107h.1M64 122v6h10v-6M126 122v6h10v-6"
    accentLines="M100 66v16M92 74h16M146 107c26 0 26-16 26-34M165 72h14v-11h-14zM168 60v-6M176 60v-6"
  />
);

/** A plan with only 0 RU gear has no list rows, but is not empty. */
const WITHOUT_EMPTY_STATE = { ListEmptyComponent: null };

/** Racks and gear are black, so the elevation uses the dark scheme in either appearance. */
function RackColors({ children }: { children: ReactElement }): ReactElement {
  return <ColorSchemeContext value="dark">{children}</ColorSchemeContext>;
}

export function RackScreen(): ReactElement {
  const project = useProject();
  const openScreen = useOpenProjectScreen();
  const tables = useProjectTables(RACK_PLAN_TABLES);
  const plan = useMemo(() => buildRackPlan(tables), [tables]);
  const { mountedGear, zeroRuGear, summary, warnings } = plan;
  const layout = useRackLayout(zeroRuGear.length > 0 && mountedGear.length > 0);
  const actions = useGearActions();
  const { displayedGear, draggedId, dragHandlers } = useGearDrag(mountedGear, actions.moveGear);
  const hasGear = tables.gear.length > 0;
  const addAction = { label: 'Add gear', onPress: () => openScreen('gear/new') };

  function getPanelProps(gear: Gear): GearPanelProps {
    return { gear, layout, actions, hasWarning: warnings.some(({ gearId }) => gearId === gear.id) };
  }

  const listFooter = (
    <>
      <View>
        {zeroRuGear.length > 0 ? (
          <ZeroRuGear
            gear={zeroRuGear}
            rackRu={summary.totalRu}
            layout={layout}
            renderPanel={(gear) => (
              <RackColors>
                <GearPanel {...getPanelProps(gear)} />
              </RackColors>
            )}
          />
        ) : null}
      </View>
      {mountedGear.length > 1 ? (
        <Text variant="caption" color="quiet" align="center">
          Hold and drag an item to move it.
        </Text>
      ) : null}
      {summary.power.totalDraw > 0 ? <PowerCard plan={plan} /> : null}
    </>
  );

  return (
    <GestureHandlerRootView>
      <ListScreen
        title="Rack plan"
        subtitle={project.name}
        actions={
          <IconButton
            icon={Settings2}
            label="Rack settings"
            onPress={() => openScreen('rack-settings')}
          />
        }
        addAction={addAction}
        items={displayedGear}
        rowGap={0}
        renderItem={(gear, index) => (
          <RackColors>
            <ElevationRow
              {...getPanelProps(gear)}
              {...dragHandlers}
              isDragged={gear.id === draggedId}
              isFirst={index === 0}
              isLast={index === displayedGear.length - 1}
            />
          </RackColors>
        )}
        listHeader={hasGear ? <RackSummaryCard plan={plan} /> : null}
        listFooter={hasGear ? listFooter : null}
        listProps={hasGear ? WITHOUT_EMPTY_STATE : undefined}
        emptyState={{
          drawing: RACK_DRAWING,
          title: 'No gear yet',
          message:
            'Give each item its depth, power plug and screws, and the plan adds up the rest.',
          action: { ...addAction, icon: Plus },
        }}
      />
    </GestureHandlerRootView>
  );
}
