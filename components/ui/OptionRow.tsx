import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { createStylesHook } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Icon } from './Icon';
import type { Option } from './option';
import { VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  /** Makes the row one option of a choice. Omit it for a row that performs an action. */
  isSelected?: boolean;
  /** Several options of the choice can be selected at once. */
  isMultiSelect?: boolean;
  color?: ColorName;
  onPress(): void;
}

/** A row of a sheet or picker. */
export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  isMultiSelect,
  color,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const choiceRole = isMultiSelect ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : choiceRole}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      <VStack gap="none" grow>
        <Text variant="medium" color={color}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="quiet">
            {description}
          </Text>
        ) : null}
      </VStack>
      {isSelected ? <Icon icon={isMultiSelect ? SquareCheck : Check} color="accent" /> : null}
      {isMultiSelect && !isSelected ? <Icon icon={Square} color="quiet" /> : null}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  selected: { backgroundColor: colors.accentTint },
}));
