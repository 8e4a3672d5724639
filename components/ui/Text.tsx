import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { TEXT_STYLES } from '@/theme/typography';
import type { TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Fills the free width of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  grow,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        variantStyles[variant],
        colorStyles[color],
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);
const useColorStyles = createStylesHook((colors) => mapValues(colors, (color) => ({ color })));
const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});
