import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CARD_PADDING } from '@/components/ui/Card';
import { RowCard } from '@/components/ui/RowCard';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useTheme';
import { useWrite } from '@/hooks/useWrite';
import { getNextStatus, RETURN_STATUS_LABELS } from '@/lib/notes/returns';
import type { ReturnItem, ReturnStatus } from '@/lib/notes/returns';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { ReturnProgress } from './ReturnProgress';

const STATUS_TONES: Record<ReturnStatus, Tone> = {
  pending: 'caution',
  shipped: 'accent',
  credited: 'good',
};

const RETURN_ROWS: ChildRowConfig<'returnItems'> = {
  table: 'returnItems',
  editorPath: 'return',
  getName: ({ item }) => item,
};

function NextStatusButton({ returnItem }: { returnItem: ReturnItem }): ReactElement | null {
  const write = useWrite();
  const status = getNextStatus(returnItem.status);
  if (!status) return null;
  const statusText = RETURN_STATUS_LABELS[status].toLowerCase();
  const advanceStatus = (): Promise<boolean> =>
    write((transaction) => transaction.updateRows('returnItems', [returnItem.id], { status }), {
      undoMessage: `${returnItem.item} marked ${statusText}`,
    });
  return <Button label={`Mark ${statusText}`} variant="secondary" onPress={advanceStatus} />;
}

export const ReturnCard = memo(function ReturnCard({
  returnItem,
}: {
  returnItem: ReturnItem;
}): ReactElement {
  const styles = useStyles();
  const { openEditor, openMenu } = useChildRowActions(RETURN_ROWS);
  const { item, qty, reason, status } = returnItem;
  return (
    <View style={styles.card}>
      <RowCard
        header={<Text variant="strong">{`${qty} × ${item}`}</Text>}
        onPress={() => openEditor(returnItem)}
        onOpenMenu={() => openMenu(returnItem)}
      >
        <HStack align="flex-start">
          <Text color="quiet" grow>
            {reason}
          </Text>
          <Badge label={RETURN_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
        </HStack>
      </RowCard>
      <HStack gap="md" wrap style={styles.footer}>
        <ReturnProgress status={status} />
        <NextStatusButton returnItem={returnItem} />
      </HStack>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.card },
  footer: { paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.md },
}));
