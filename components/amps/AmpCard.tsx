import Plus from 'lucide-react-native/icons/plus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { Text } from '@/components/ui/Text';
import { useOverlays } from '@/hooks/useOverlays';
import { createStylesHook } from '@/hooks/useTheme';
import { useWrite } from '@/hooks/useWrite';
import type { AmpWithChannels } from '@/lib/amps/channels';
import { getStripColumnCount } from '@/lib/amps/stripColumns';
import { describeChannelTotals } from '@/lib/amps/wording';
import { addChannels, CHANNEL_BATCH_SIZES } from '@/lib/amps/writeAmps';
import { duplicateNamedRow } from '@/lib/projects/duplicateNamedRow';
import { formatCount } from '@/lib/text/phrases';
import { RADIUS, SPACING } from '@/theme/metrics';
import { ChannelStrip } from './ChannelStrip';

const AMP_ROWS: ChildRowConfig<'amps'> = {
  table: 'amps',
  editorPath: 'amp',
  getName: (amp) => amp.name,
  duplicate: (transaction, amp) => duplicateNamedRow(transaction, 'amps', amp),
};

export const AmpCard = memo(function AmpCard({ amp, channels }: AmpWithChannels): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const write = useWrite();
  const { showMenu } = useOverlays();
  const { openEditor, openMenu } = useChildRowActions(AMP_ROWS);

  function openAddMenu(): void {
    const mode = channels.at(-1)?.mode ?? 'lo-Z';
    const items = CHANNEL_BATCH_SIZES.map((count) => {
      const label = formatCount(count, 'channel');
      const onPress = (): Promise<boolean> =>
        write((transaction) => addChannels(transaction, amp, count, mode), {
          undoMessage: `Added ${label}`,
        });
      return { label, icon: Plus, onPress };
    });
    showMenu({ title: `Add to ${amp.name}`, items });
  }

  return (
    <View role="group" aria-label={amp.name} style={styles.card}>
      <RowCard
        header={
          <>
            <Icon icon={Volume2} color="accent" />
            <Text variant="heading">{amp.name}</Text>
          </>
        }
        onPress={() => openEditor(amp)}
        onOpenMenu={() => openMenu(amp)}
      >
        <Text variant="caption" color="quiet">
          {describeChannelTotals(channels)}
        </Text>
      </RowCard>
      <View style={styles.strips}>
        <Grid columnCount={getStripColumnCount(channels, width)}>
          {channels.map((channel) => (
            <ChannelStrip key={channel.id} channel={channel} />
          ))}
        </Grid>
      </View>
      <Button label="Add channels" icon={Plus} variant="text" onPress={openAddMenu} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.card },
  strips: { paddingHorizontal: SPACING.sm },
}));
