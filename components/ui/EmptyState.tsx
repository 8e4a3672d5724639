import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  drawing: ReactNode;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; onPress(): void };
}

/** A drawing, one sentence and one button: what a screen shows when it has nothing else to show. */
export function EmptyState({ drawing, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.drawing}>
        {drawing}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="quiet" align="center">
        {message}
      </Text>
      {action ? <Button {...action} style={styles.action} /> : null}
    </View>
  );
}

/** The drawing for a state that has no subject to draw, such as a failure. */
export function IconDrawing({ icon }: { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.iconCircle}>
      <Icon icon={icon} size={36} color="accent" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  drawing: { alignSelf: 'stretch', alignItems: 'center', marginVertical: SPACING.md },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
  iconCircle: {
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
