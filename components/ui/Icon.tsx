import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'ink' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
