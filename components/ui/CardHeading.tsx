import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';

interface CardHeadingProps {
  icon: LucideIcon;
  title: string;
  /** Shown at the right: a figure or a badge. */
  children?: ReactNode;
}

export function CardHeading({ icon, title, children }: CardHeadingProps): ReactElement {
  return (
    <HStack>
      <Icon icon={icon} color="accent" />
      <Text variant="heading" grow>
        {title}
      </Text>
      {children}
    </HStack>
  );
}
