import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'ink',
  destructive: 'page',
  text: 'accent',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof LABEL_COLORS;
  onPress(): void;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable {...props} onPress={() => onPress()} style={[styles.button, styles[variant], style]}>
      {icon ? <Icon icon={icon} color={color} size={18} /> : null}
      <Text variant={variant === 'text' ? 'control' : 'strong'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.line },
  destructive: { backgroundColor: colors.danger },
  text: { paddingHorizontal: SPACING.sm },
}));
