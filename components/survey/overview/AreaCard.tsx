import Building2 from 'lucide-react-native/icons/building-2';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowCard } from '@/components/ui/RowCard';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLengthUnit } from '@/hooks/useProject';
import { createStylesHook } from '@/hooks/useTheme';
import type { ActionSummary } from '@/lib/survey/actions';
import { countProgress, describeProgress } from '@/lib/survey/area';
import type { Area } from '@/lib/survey/area';
import { isAreaComplete } from '@/lib/survey/gaps';
import { describeRoomSize } from '@/lib/survey/roomSize';
import { COPIED_TEXT } from '@/lib/survey/wording';

interface AreaCardProps {
  area: Area;
  actionSummary: ActionSummary | null;
  isSelected: boolean;
  onPress(): void;
  onOpenMenu?(): void;
}

export function AreaCard({
  area,
  actionSummary,
  isSelected,
  onPress,
  onOpenMenu,
}: AreaCardProps): ReactElement {
  const styles = useStyles();
  const unit = useLengthUnit();
  const progress = countProgress(area.items);
  const badge =
    actionSummary ?? (isAreaComplete(area) ? ({ label: 'Done', tone: 'good' } as const) : null);
  const details = area.roomId
    ? (describeRoomSize(area, unit) ?? 'Not measured')
    : 'Contacts, access and building';
  const style = isSelected && styles.selected;

  const header = (
    <>
      <Icon icon={area.roomId ? Square : Building2} color="accent" />
      <HStack justify="space-between" gap="xs" wrap grow>
        <Text variant="heading">{area.name}</Text>
        {badge ? <Badge {...badge} /> : null}
      </HStack>
    </>
  );
  const body = (
    <>
      <HStack>
        <Text variant="caption" color="quiet" grow>
          {details}
        </Text>
        <Text variant="caption" color="quiet">
          {describeProgress(progress)}
        </Text>
      </HStack>
      <ProgressBar value={progress.answeredCount} total={progress.questionCount} />
      {area.hasUnconfirmedCopy ? (
        <Text variant="label" color="accent">
          {COPIED_TEXT}
        </Text>
      ) : null}
    </>
  );

  return onOpenMenu ? (
    <RowCard header={header} onPress={onPress} onOpenMenu={onOpenMenu} style={style}>
      {body}
    </RowCard>
  ) : (
    <Card gap="xs" onPress={onPress} style={style}>
      <HStack>{header}</HStack>
      {body}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  selected: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
}));
