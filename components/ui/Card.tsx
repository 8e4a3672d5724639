import { use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import type { Spacing } from '@/theme/metrics';
import { IsOnCardContext, useSurfaceColor } from './surface';
import { Touchable } from './Touchable';

export const CARD_PADDING = 14;

export interface CardProps {
  gap?: Spacing;
  /** Replaces the card's text as the accessible name of a pressable card. */
  accessibleName?: string;
  onPress?(): void;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  gap = 'sm',
  accessibleName,
  onPress,
  onLongPress,
  style,
  children,
}: CardProps): ReactElement {
  const cardStyle = [styles.card, { gap: SPACING[gap], backgroundColor: useSurfaceColor() }, style];
  const content = <IsOnCardContext value={!use(IsOnCardContext)}>{children}</IsOnCardContext>;
  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-start',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
