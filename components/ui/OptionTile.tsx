import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { useSurfaceColor } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionTileProps {
  label: string;
  description?: string;
  /** Makes the tile one option of a choice. Omit it for a tile that opens a further step. */
  isSelected?: boolean;
  onPress(): void;
  /** The picture above the label. */
  children: ReactNode;
}

/** Inserts a zero-width space, so that "Green/yellow" wraps between its words in a narrow tile. */
function allowBreakAfterSlash(label: string): string {
  return label.replace(/\/(?=[a-z])/g, '/\u200B');
}

/** A cell of a `Grid` whose options are chosen by their pictures. Its name is its label. */
export function OptionTile({
  label,
  description,
  isSelected,
  onPress,
  children,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useSurfaceColor();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor }, isSelected && styles.selected]}
    >
      {children}
      <HStack gap="xs" style={styles.label}>
        {isSelected ? <Icon icon={Check} size={16} /> : null}
        <Text variant={isSelected ? 'control' : 'medium'} align="center">
          {allowBreakAfterSlash(label)}
        </Text>
      </HStack>
      {description ? (
        <Text variant="caption" color="quiet" align="center">
          {description}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { maxWidth: '100%', paddingTop: SPACING.xxs },
}));
