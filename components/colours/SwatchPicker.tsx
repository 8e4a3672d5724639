import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldMessage } from '@/components/ui/FieldMessage';
import type { FieldMessageProps } from '@/components/ui/FieldMessage';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useTheme';
import { findColourWord } from '@/lib/cables/colours';
import { RADIUS, SPACING } from '@/theme/metrics';
import { ColourSwatch } from './ColourSwatch';

interface SwatchPickerProps extends FieldMessageProps {
  label: string;
  colours: readonly string[];
  value: string | null;
  onChange(colour: string): void;
}

/** Every colour at one tap, under a caption that names the chosen one. */
export function SwatchPicker({
  label,
  colours,
  value,
  onChange,
  error,
  hint,
}: SwatchPickerProps): ReactElement {
  const styles = useStyles();
  const selectedColour = findColourWord(value);
  return (
    <View>
      <Text variant="caption" color="quiet">
        {value ? `${label}: ${value.toLowerCase()}` : label}
      </Text>
      <HStack role="radiogroup" aria-label={label} gap="none" wrap style={styles.swatches}>
        {colours.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={colour}
            aria-checked={colour === selectedColour}
            onPress={() => onChange(colour)}
            style={styles.target}
          >
            <View style={[styles.ring, colour === selectedColour && styles.selectedRing]}>
              <ColourSwatch colour={colour} size={34} />
            </View>
          </Touchable>
        ))}
      </HStack>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  swatches: { paddingTop: SPACING.xs },
  // Six to a row on a phone, and one row in a wide panel.
  target: { alignItems: 'center', width: '16.6%', maxWidth: 54 },
  ring: { padding: 3, borderWidth: 2, borderRadius: RADIUS.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.ink },
}));
