import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'onPress'> {
  icon: LucideIcon;
  /** The accessible name: the action, such as "Add cable". */
  label: string;
  color?: ColorName;
  size?: number;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color,
  size = 24,
  onPress,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
