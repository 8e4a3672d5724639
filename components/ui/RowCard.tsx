import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { Card, CARD_PADDING } from './Card';
import type { CardProps } from './Card';
import { IconButton } from './IconButton';
import { HStack } from './Stack';

interface RowCardProps extends Omit<CardProps, 'onLongPress' | 'children'> {
  /** The first line. It leaves room for the menu button. */
  header: ReactNode;
  onOpenMenu(): void;
  children?: ReactNode;
}

/** A list row whose menu opens from its "More" button and on a long press. */
export function RowCard({
  header,
  onOpenMenu,
  children,
  ...cardProps
}: RowCardProps): ReactElement {
  // The button is the card's sibling, because screen readers cannot reach a nested control.
  return (
    <View>
      <Card gap="xs" {...cardProps} onLongPress={onOpenMenu}>
        <HStack style={styles.header}>{header}</HStack>
        {children}
      </Card>
      <IconButton
        icon={Ellipsis}
        label="More"
        size={20}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SPACING.xl, paddingRight: TOUCH_TARGET - CARD_PADDING - SPACING.xs },
  menuButton: { position: 'absolute', top: 0, right: 0 },
});
