import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useTheme';
import type { Channel, ChannelMode } from '@/lib/amps/channels';
import { describeChannel, describeChannelSettings, getChannelReadings } from '@/lib/amps/wording';
import { duplicateChannel } from '@/lib/amps/writeAmps';
import { joinDetails } from '@/lib/text/phrases';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { GainDial } from './GainDial';

const CHANNEL_ROWS: ChildRowConfig<'ampChannels'> = {
  table: 'ampChannels',
  editorPath: 'channel',
  getName: describeChannel,
  duplicate: duplicateChannel,
};

const MODE_TONES: Record<ChannelMode, Tone> = {
  'lo-Z': 'neutral',
  '70V': 'caution',
  '100V': 'caution',
  bridged: 'accent',
};

function Reading({
  text,
  placeholder,
}: {
  text: string | null;
  placeholder: string;
}): ReactElement {
  return (
    <Text variant={text ? 'total' : 'medium'} color={text ? 'ink' : 'quiet'} align="center">
      {text ?? placeholder}
    </Text>
  );
}

export const ChannelStrip = memo(function ChannelStrip({
  channel,
}: {
  channel: Channel;
}): ReactElement {
  const styles = useStyles();
  const { openEditor, openMenu } = useChildRowActions(CHANNEL_ROWS);
  const { mode, load, taps, gain } = getChannelReadings(channel);
  return (
    <View style={styles.fill}>
      <Touchable
        aria-label={joinDetails(describeChannel(channel), describeChannelSettings(channel))}
        onPress={() => openEditor(channel)}
        onLongPress={() => openMenu(channel)}
        style={[styles.fill, styles.strip]}
      >
        <Text variant="mono" style={styles.output}>
          {channel.output}
        </Text>
        <VStack gap="xs" align="center" style={[styles.fill, styles.settings]}>
          <GainDial gainDb={channel.gainDb} />
          <Reading text={gain} placeholder="Set gain" />
          <View style={styles.divider} />
          <Reading text={load} placeholder="Set load" />
          <Badge label={mode} tone={MODE_TONES[channel.mode]} />
          {taps ? (
            <Text variant="caption" color="quiet" align="center">
              {taps}
            </Text>
          ) : null}
          {channel.limiter ? (
            <Text variant="caption" color="quiet" align="center">
              {'Limiter\n'}
              <Text variant="badge">{channel.limiter}</Text>
            </Text>
          ) : null}
        </VStack>
        <View style={styles.destination}>
          <Text variant="badge" color={channel.destination ? 'ink' : 'quiet'} align="center">
            {channel.destination ?? 'Not named'}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label="More"
        size={16}
        color="quiet"
        onPress={() => openMenu(channel)}
        style={styles.menuButton}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  fill: { flexGrow: 1 },
  strip: { overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: colors.page },
  output: { paddingTop: 14, paddingLeft: 10, paddingRight: SPACING.xxl },
  menuButton: { position: 'absolute', top: 0, right: -SPACING.xs },
  settings: { padding: SPACING.xs, paddingBottom: SPACING.sm },
  divider: { alignSelf: 'stretch', height: 1, margin: SPACING.xs, backgroundColor: colors.well },
  destination: {
    justifyContent: 'center',
    minHeight: 40,
    padding: SPACING.xs,
    backgroundColor: colors.well,
  },
}));
