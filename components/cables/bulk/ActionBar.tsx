import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Menu } from '@/hooks/useOverlays';
import { SPACING } from '@/theme/metrics';

interface ActionBarProps {
  items: Menu['items'];
  isDisabled: boolean;
}

/** A row of actions, each an icon above its label. */
export function ActionBar({ items, isDisabled }: ActionBarProps): ReactElement {
  return (
    <HStack wrap style={styles.bar}>
      {compact(items).map(({ label, icon, isDestructive, onPress }) => {
        const color = isDestructive ? 'danger' : 'ink';
        return (
          <Touchable
            key={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.action}
          >
            <Icon icon={icon} size={22} color={color} />
            <Text variant="label" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -SPACING.xs },
  action: { flexGrow: 1, alignItems: 'center', gap: SPACING.xxs },
});
