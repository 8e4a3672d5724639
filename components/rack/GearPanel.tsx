import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useTheme';
import { describeGear } from '@/lib/rack/gear';
import type { Gear } from '@/lib/rack/gear';
import { joinDetails } from '@/lib/text/phrases';
import { RADIUS, SPACING } from '@/theme/metrics';
import type { GearActions } from './useGearActions';
import type { RackLayout } from './useRackLayout';

const SCREW_SIZE = 7;
const SCREW_INSET = 7;

export interface GearPanelProps {
  gear: Gear;
  layout: RackLayout;
  actions: GearActions;
  hasWarning: boolean;
  isDragged?: boolean;
}

/** The front panel of one item. A 0 RU item is drawn 1 RU high. */
export function GearPanel({
  gear,
  layout,
  actions,
  hasWarning,
  isDragged,
}: GearPanelProps): ReactElement {
  const styles = useStyles();
  const unitCount = Math.max(1, gear.ru);
  const lineCount = unitCount * layout.linesPerUnit;
  const heightText = `${gear.ru} RU`;
  const details = describeGear(gear);
  const screwsText = gear.rackScrews ? 'rack screws' : 'no rack screws';

  return (
    <View style={[styles.slot, { height: unitCount * layout.unitHeight }]}>
      <Touchable
        aria-label={joinDetails(
          gear.name,
          heightText,
          details,
          screwsText,
          hasWarning && 'has a warning',
        )}
        onPress={isDragged ? undefined : () => actions.openEditor(gear)}
        // A long press on mounted gear starts a drag instead.
        onLongPress={gear.ru === 0 ? () => actions.openMenu(gear) : undefined}
        style={[styles.panel, isDragged && styles.dragged]}
      >
        <VStack gap="none" grow>
          <HStack gap="xs">
            {hasWarning ? <Icon icon={TriangleAlert} size={14} color="caution" /> : null}
            <Text variant="control" numberOfLines={lineCount} grow>
              {gear.name}
            </Text>
            {layout.isCompact ? (
              <Text variant="badge" color="quiet">
                {heightText}
              </Text>
            ) : null}
          </HStack>
          <Text variant="caption" color="quiet" numberOfLines={lineCount}>
            {details}
          </Text>
        </VStack>
        {layout.isCompact ? null : <Badge label={heightText} />}
        {gear.rackScrews ? (
          <>
            <View style={[styles.screw, { left: SCREW_INSET }]} />
            <View style={[styles.screw, { right: SCREW_INSET }]} />
          </>
        ) : null}
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label="More"
        size={18}
        onPress={() => actions.openMenu(gear)}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  slot: { paddingVertical: 1 },
  panel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 22,
    paddingRight: 46,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: 3,
    backgroundColor: colors.card,
  },
  dragged: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  screw: {
    position: 'absolute',
    width: SCREW_SIZE,
    height: SCREW_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.quiet,
  },
  menuButton: { position: 'absolute', top: 0, bottom: 0, right: SCREW_INSET },
}));
