import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useTheme';
import { TONES } from '@/theme/colors';
import type { Tone } from '@/theme/colors';

interface AlertCardProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  onPress(): void;
}

/** A tinted card that opens the list behind its message. */
export function AlertCard({ tone, icon, title, message, onPress }: AlertCardProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Card gap="xs" onPress={onPress} style={{ backgroundColor: colors[background] }}>
      <HStack>
        <Icon icon={icon} color={foreground} />
        <Text variant="control" color={foreground} grow>
          {title}
        </Text>
        <Icon icon={ChevronRight} size={18} color={foreground} />
      </HStack>
      <Text color={foreground}>{message}</Text>
    </Card>
  );
}
