import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  isPrompt?: boolean;
  onPress(): void;
}

/** A low-key button at the foot of a question card. */
export function ToolButton({ icon, label, isPrompt, onPress }: ToolButtonProps): ReactElement {
  const color = isPrompt ? 'accent' : 'quiet';
  return (
    <Touchable onPress={() => onPress()}>
      <HStack>
        <Icon icon={icon} size={18} color={color} />
        <Text variant={isPrompt ? 'label' : 'caption'} color={color}>
          {label}
        </Text>
      </HStack>
    </Touchable>
  );
}
