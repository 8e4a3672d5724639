import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import { TONES } from '@/theme/colors';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  /** Bold words that lead into the message. */
  lead?: string;
  message: string;
  actions?: readonly { label: string; onPress(): void }[];
}

/** A tinted message within a screen's content. */
export function Notice({
  tone = 'caution',
  icon = TriangleAlert,
  lead,
  message,
  actions,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <HStack style={styles.message}>
        <Icon icon={icon} size={16} color={foreground} />
        <Text variant="caption" color={foreground} grow>
          {lead ? <Text variant="label" color={foreground}>{`${lead} `}</Text> : null}
          {message}
        </Text>
      </HStack>
      {actions?.length ? (
        <HStack gap="none" justify="flex-end" wrap style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={() => onPress()} style={styles.action}>
              <Text variant="control" color={foreground}>
                {label}
              </Text>
            </Touchable>
          ))}
        </HStack>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card },
  message: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  actions: { marginTop: -SPACING.md },
  action: { maxWidth: '100%', paddingHorizontal: SPACING.md },
});
