import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';
import { IconButton } from '../IconButton';
import { HStack } from '../Stack';
import { Text } from '../Text';

export function SheetHeader({ title, onClose }: { title: string; onClose(): void }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.handle} />
      <HStack style={styles.titleRow}>
        <Text role="heading" variant="title" numberOfLines={2} grow>
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </HStack>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  titleRow: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
}));
