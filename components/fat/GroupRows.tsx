// The rows around an expanded device's items. They join into one card under its `DeviceRow`.
import Blocks from 'lucide-react-native/icons/blocks';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { CONTENT_GAP } from '@/components/ui/screen/layout';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { createStylesHook } from '@/hooks/useTheme';
import { useWrite } from '@/hooks/useWrite';
import { HEADING_LABELS } from '@/lib/fat/fat';
import type { Heading } from '@/lib/fat/fat';
import { passUntestedItems } from '@/lib/fat/writeFat';
import { formatCount } from '@/lib/text/phrases';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';

/** One row of the device's card. A row in a program block is indented behind an accent line. */
export function CardSegment({
  isInBlock,
  children,
}: {
  isInBlock?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.segment}>
      <View style={isInBlock && styles.block}>{children}</View>
    </View>
  );
}

interface HeadingRowProps {
  deviceId: string;
  heading: Heading;
  untestedCount: number;
}

export const HeadingRow = memo(function HeadingRow({
  deviceId,
  heading,
  untestedCount,
}: HeadingRowProps): ReactElement {
  const styles = useStyles();
  const write = useWrite();
  const passRemainingItems = (): Promise<boolean> =>
    write((transaction) => passUntestedItems(transaction, deviceId, heading), {
      undoMessage: `Passed ${formatCount(untestedCount, 'check')}`,
    });
  return (
    <CardSegment>
      <HStack gap="none" justify="space-between" wrap style={styles.heading}>
        <Text role="heading" variant="label" color="quiet">
          {HEADING_LABELS[heading]}
        </Text>
        {untestedCount > 0 ? (
          <Button
            label="Pass the rest"
            aria-label={`Pass the rest of ${HEADING_LABELS[heading]}`}
            icon={CheckCheck}
            variant="text"
            onPress={passRemainingItems}
          />
        ) : null}
      </HStack>
    </CardSegment>
  );
});

export const BlockRow = memo(function BlockRow({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <CardSegment isInBlock>
      <HStack style={styles.blockName}>
        <Icon icon={Blocks} size={16} color="accent" />
        <Text role="heading" aria-label={`Program block ${name}`} variant="control">
          {name}
        </Text>
      </HStack>
    </CardSegment>
  );
});

export const FooterRow = memo(function FooterRow({ deviceId }: { deviceId: string }): ReactElement {
  const styles = useStyles();
  const openScreen = useOpenProjectScreen();
  return (
    <View style={[styles.segment, styles.footer]}>
      <Button
        label="Add check"
        icon={Plus}
        variant="text"
        onPress={() => openScreen('fat/item/new', { deviceId })}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  segment: { paddingHorizontal: SPACING.sm, backgroundColor: colors.card },
  heading: { alignContent: 'center', minHeight: TOUCH_TARGET, paddingLeft: 6 },
  block: { marginLeft: 6, paddingLeft: SPACING.sm, borderLeftWidth: 2, borderColor: colors.accent },
  blockName: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  footer: {
    marginBottom: CONTENT_GAP,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
