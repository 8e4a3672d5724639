import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';
import { VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, because the platform's own switch is under 48 dp high. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <VStack gap="none" grow>
        <Text variant="control">{label}</Text>
        {description ? (
          <Text variant="caption" color="quiet">
            {description}
          </Text>
        ) : null}
      </VStack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.quiet },
  thumbOn: { backgroundColor: colors.onAccent },
}));
