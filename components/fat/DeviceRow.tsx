import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { CONTENT_GAP } from '@/components/ui/screen/layout';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { createStylesHook } from '@/hooks/useTheme';
import type { FatDevice } from '@/lib/fat/fat';
import { describeProgress, formatProgress } from '@/lib/fat/results';
import type { ResultCounts } from '@/lib/fat/results';
import { duplicateDevice } from '@/lib/fat/writeFat';
import { joinDetails } from '@/lib/text/phrases';
import { RADIUS, SPACING } from '@/theme/metrics';
import { ResultBar } from './ResultBar';

const DEVICE_ROWS: ChildRowConfig<'fatDevices'> = {
  table: 'fatDevices',
  editorPath: 'fat/device',
  getName: (device) => device.name,
  duplicate: duplicateDevice,
};

interface DeviceCounts extends ResultCounts {
  /** The passed items whose amp channel has changed since. */
  retestCount: number;
}

function StatusBadge({
  fail,
  untested,
  pass,
  total,
  retestCount,
}: DeviceCounts): ReactElement | null {
  if (total === 0) return <Badge label="No checks yet" />;
  if (fail > 0) return <Badge label={`${fail} failed`} tone="danger" />;
  if (retestCount > 0) return <Badge label={`${retestCount} to retest`} tone="caution" />;
  return untested === 0 && pass > 0 ? <Badge label="Passed" tone="good" icon={Check} /> : null;
}

/** The counts are separate props, so that `memo` compares them by value. */
interface DeviceRowProps extends DeviceCounts {
  device: FatDevice;
  isExpanded: boolean;
  onToggle(deviceId: string): void;
}

export const DeviceRow = memo(function DeviceRow({
  device,
  isExpanded,
  onToggle,
  ...counts
}: DeviceRowProps): ReactElement {
  const styles = useStyles();
  const openScreen = useOpenProjectScreen();
  const { openMenu } = useChildRowActions(DEVICE_ROWS);
  const addItem = (): void => openScreen('fat/item/new', { deviceId: device.id });
  const openDeviceMenu = (): void =>
    openMenu(device, [{ label: 'Add check', icon: Plus, onPress: addItem }]);

  return (
    <View style={[styles.card, isExpanded && styles.expandedCard]}>
      <Touchable
        aria-label={joinDetails(
          device.name,
          describeProgress(counts),
          counts.retestCount > 0 && `${counts.retestCount} to retest`,
        )}
        aria-expanded={isExpanded}
        onPress={() => onToggle(device.id)}
        onLongPress={openDeviceMenu}
        style={styles.toggle}
      >
        <Icon
          icon={isExpanded ? ChevronDown : ChevronRight}
          color={isExpanded ? 'accent' : 'quiet'}
        />
        <VStack gap="xxs" grow>
          <HStack>
            <Text variant="strong" grow>
              {device.name}
            </Text>
            {counts.total > 0 ? <Text variant="total">{formatProgress(counts)}</Text> : null}
          </HStack>
          <HStack style={styles.status}>
            {counts.total > 0 ? (
              <VStack grow>
                <ResultBar counts={counts} />
              </VStack>
            ) : null}
            <StatusBadge {...counts} />
          </HStack>
        </VStack>
      </Touchable>
      <IconButton icon={Ellipsis} label="More" size={20} onPress={openDeviceMenu} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    marginBottom: CONTENT_GAP,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  expandedCard: { marginBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  // The height of a badge, so that the rows below do not shift when one appears.
  status: { minHeight: 22 },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
}));
