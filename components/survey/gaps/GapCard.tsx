import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Phone from 'lucide-react-native/icons/phone';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { LinkCard } from '@/components/ui/LinkCard';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenArea } from '@/hooks/survey/useOpenArea';
import type { GapKind } from '@/lib/survey/gaps';
import type { GapGroup } from '@/lib/survey/gapSummary';
import { SPACING } from '@/theme/metrics';

const GAP_ICONS: Record<GapKind, LucideIcon> = {
  unvisited: DoorOpen,
  safety: ShieldAlert,
  measurement: Ruler,
  photo: Camera,
  other: CircleQuestionMark,
  phone: Phone,
};

/** One gap, with a link to its question in each area that has it. */
export function GapCard({
  group: { kind, text, position, areas },
}: {
  group: GapGroup;
}): ReactElement {
  const openArea = useOpenArea();
  const icon = GAP_ICONS[kind];
  const onlyArea = areas.length === 1 ? areas[0] : undefined;

  if (onlyArea) {
    return (
      <LinkCard
        icon={icon}
        title={text}
        description={onlyArea.name}
        onPress={() => openArea(onlyArea.id, position)}
      />
    );
  }
  return (
    <Card gap="xs" style={styles.card}>
      <HStack gap="md">
        <Icon icon={icon} color="accent" />
        <Text variant="medium" grow>
          {text}
        </Text>
      </HStack>
      <ChipRow wrap>
        {areas.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            accessibleName={`${name}: ${text}`}
            onPress={() => openArea(id, position)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.xs } });
