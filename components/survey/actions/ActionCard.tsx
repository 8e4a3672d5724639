import { partition } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useTheme';
import { getAnswerNote, isOpenAction } from '@/lib/survey/actions';
import type { ActionGroup, AreaAction } from '@/lib/survey/actions';
import { OWNER_LABELS } from '@/lib/survey/wording';
import { SPACING } from '@/theme/metrics';

/** In a longer list of areas, those with no note to show become chips. */
const MAX_ROW_COUNT = 3;

const getActionKey = ({ area, source }: AreaAction): string => `${area.id}:${source.id}`;

function AreaRow({ action, onPress }: { action: AreaAction; onPress(): void }): ReactElement {
  const styles = useStyles();
  const isOpen = isOpenAction(action);
  const note = isOpen ? getAnswerNote(action) : `Closed: ${action.closingNote}`;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon icon={isOpen ? Circle : CircleCheck} color={isOpen ? 'quiet' : 'good'} />
      <VStack gap="none" grow>
        <Text variant="medium">{action.area.name}</Text>
        {note ? (
          <Text variant="caption" color="quiet" numberOfLines={3}>
            {note}
          </Text>
        ) : null}
      </VStack>
      <Icon icon={Ellipsis} />
    </Touchable>
  );
}

interface ActionCardProps {
  group: ActionGroup;
  onOpenMenu(action: AreaAction): void;
}

/** One action, with each area in which it is open or closed. */
export function ActionCard({
  group: { text, owner, isStop, isOpen, actions },
  onOpenMenu,
}: ActionCardProps): ReactElement {
  const styles = useStyles();
  const isOpenStop = isStop && isOpen;
  const [chipActions, rowActions] = partition(
    actions,
    (action) => actions.length > MAX_ROW_COUNT && isOpenAction(action) && !getAnswerNote(action),
  );
  return (
    <Card style={[styles.card, isOpenStop && styles.stop]}>
      <HStack wrap>
        {isOpenStop ? <Badge icon={OctagonAlert} label="Stop work" tone="danger" /> : null}
        <Badge icon={Flag} label={OWNER_LABELS[owner]} tone={isOpen ? 'caution' : 'neutral'} />
        {isOpen ? null : <Badge label="Closed" tone="good" />}
      </HStack>
      <Text variant="strong">{text}</Text>
      <VStack gap="none" role="group" aria-label={text}>
        {chipActions.length > 0 ? (
          <ChipRow wrap>
            {chipActions.map((action) => (
              <Chip
                key={getActionKey(action)}
                label={action.area.name}
                onPress={() => onOpenMenu(action)}
              />
            ))}
          </ChipRow>
        ) : null}
        {rowActions.map((action) => (
          <AreaRow key={getActionKey(action)} action={action} onPress={() => onOpenMenu(action)} />
        ))}
      </VStack>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingBottom: SPACING.xxs },
  stop: { boxShadow: `inset 0 0 0 2px ${colors.danger}` },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.well,
  },
}));
