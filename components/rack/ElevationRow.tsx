import { memo, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { GearDragHandlers } from '@/hooks/rack/useGearDrag';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';
import { GearPanel } from './GearPanel';
import type { GearPanelProps } from './GearPanel';
import { RackRail } from './RackRail';
import { FRAME_THICKNESS } from './useRackLayout';

const LONG_PRESS_MS = 350;

interface ElevationRowProps extends GearPanelProps, GearDragHandlers {
  isFirst: boolean;
  isLast: boolean;
}

/** One item between its share of the rack's rails. A long press starts dragging it. */
export const ElevationRow = memo(function ElevationRow({
  isFirst,
  isLast,
  onDrag,
  onDrop,
  ...panelProps
}: ElevationRowProps): ReactElement {
  const styles = useStyles();
  const { gear, layout } = panelProps;
  // Window coordinates, because the row itself moves during the drag.
  const startYRef = useRef(0);
  const getOffsetRu = (absoluteY: number): number =>
    (absoluteY - startYRef.current) / layout.unitHeight;

  const dragGesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    disableReanimated: true,
    onActivate: ({ absoluteY }) => {
      startYRef.current = absoluteY;
      onDrag(gear, 0);
    },
    onUpdate: ({ absoluteY }) => onDrag(gear, getOffsetRu(absoluteY)),
    onDeactivate: ({ absoluteY, canceled }) => onDrop(gear, canceled ? 0 : getOffsetRu(absoluteY)),
  });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        style={[
          styles.frame,
          isFirst && styles.top,
          isLast && styles.bottom,
          { marginRight: layout.sideColumnWidth },
        ]}
      >
        <RackRail unitCount={gear.ru} layout={layout} />
        <View style={styles.opening}>
          <GearPanel {...panelProps} />
        </View>
        <RackRail unitCount={gear.ru} layout={layout} />
      </View>
    </GestureDetector>
  );
});

const useStyles = createStylesHook((colors) => ({
  frame: { flexDirection: 'row', backgroundColor: colors.line },
  top: {
    paddingTop: FRAME_THICKNESS,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
  bottom: {
    paddingBottom: FRAME_THICKNESS,
    borderBottomLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
  opening: { flex: 1, paddingHorizontal: SPACING.xxs, backgroundColor: colors.page },
}));
