import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

interface LinkCardProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  /** A short value at the right, such as a count. */
  value?: string;
  onPress(): void;
}

/** A card that opens another screen. */
export function LinkCard({
  icon,
  title,
  description,
  value,
  onPress,
}: LinkCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <HStack gap="md">
        <Icon icon={icon} color="accent" />
        <VStack gap="none" grow>
          <Text variant="medium">{title}</Text>
          {description ? (
            <Text variant="caption" color="quiet">
              {description}
            </Text>
          ) : null}
        </VStack>
        {value ? (
          <Text variant="caption" color="quiet">
            {value}
          </Text>
        ) : null}
        <Icon icon={ChevronRight} size={18} color="quiet" />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { minHeight: 52, justifyContent: 'center' } });
