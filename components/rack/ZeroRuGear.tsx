import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import type { Gear } from '@/lib/rack/gear';
import { FRAME_THICKNESS } from './useRackLayout';
import type { RackLayout } from './useRackLayout';

const STRIP_LENGTH_RU = 6;

interface ZeroRuGearProps {
  gear: readonly Gear[];
  /** The height of the rack directly above this component, in RU. */
  rackRu: number;
  layout: RackLayout;
  renderPanel(gear: Gear): ReactElement;
}

/** 0 RU gear: upright strips beside the rack, or a list below it where the window is too narrow. */
export function ZeroRuGear({ gear, rackRu, layout, renderPanel }: ZeroRuGearProps): ReactElement {
  if (layout.sideColumnWidth === 0) {
    return (
      <VStack gap="xs">
        <SectionHeading title="Beside the rack" />
        {gear.map((item) => (
          <View key={item.id}>{renderPanel(item)}</View>
        ))}
      </VStack>
    );
  }

  // The rack's rows are virtualized list cells, so this column overlaps the margin that they leave.
  const rackHeight = rackRu * layout.unitHeight + 2 * FRAME_THICKNESS;
  const stripLength = STRIP_LENGTH_RU * layout.unitHeight;
  return (
    <VStack style={[styles.column, { marginTop: -rackHeight, minHeight: rackHeight }]}>
      {gear.map((item) => (
        <View
          key={item.id}
          style={[styles.strip, { width: layout.unitHeight, height: stripLength }]}
        >
          <View style={[styles.rotated, { width: stripLength }]}>{renderPanel(item)}</View>
        </View>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-end' },
  strip: { alignItems: 'center', justifyContent: 'center' },
  rotated: { transform: [{ rotate: '90deg' }] },
});
