import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLengthUnit } from '@/hooks/useProject';
import { findHeatshrinkSize, HEATSHRINK_SIZES, listUsualSizes } from '@/lib/cables/heatshrink';
import type { HeatshrinkSize } from '@/lib/cables/heatshrink';
import { getSmallUnit } from '@/lib/units/length';
import { SPACING } from '@/theme/metrics';

const SIZES_BY_GROUP_NAME = groupBy(
  HEATSHRINK_SIZES,
  ({ unit, ratio }) => `${unit === 'in' ? 'Inches' : 'Millimetres'}, ${ratio}:1`,
);

interface HeatshrinkSizeFieldProps {
  /** A listed size's name, the user's own text, or empty. */
  value: string;
  error: string | undefined;
  onChange(size: string): void;
}

/** Offers the usual sizes first. "More sizes" shows every listed size and a field for any other. */
export function HeatshrinkSizeField({
  value,
  error,
  onChange,
}: HeatshrinkSizeFieldProps): ReactElement {
  const projectUnit = useLengthUnit();
  const [isExpanded, setIsExpanded] = useState(false);
  // Text that spells a listed size stays in the field while it is being typed.
  const [typedText, setTypedText] = useState('');
  const selectedSize = findHeatshrinkSize(value);
  const usualSizes = listUsualSizes(selectedSize?.unit ?? getSmallUnit(projectUnit));
  const isUnusualSize = value !== '' && !usualSizes.some((size) => size === selectedSize);

  function renderChip(size: HeatshrinkSize): ReactElement {
    function chooseSize(): void {
      setIsExpanded(false);
      onChange(size.name);
    }
    return (
      <Chip
        key={size.name}
        label={size.shortName}
        isSelected={size === selectedSize}
        onPress={chooseSize}
      />
    );
  }

  return (
    <View>
      <HStack style={styles.header}>
        <Text variant="caption" color="quiet" grow>
          {selectedSize ? `Size before shrinking: ${selectedSize.name}` : 'Size before shrinking'}
        </Text>
        <Button
          variant="text"
          label={isExpanded ? 'Fewer sizes' : 'More sizes'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </HStack>
      {isExpanded ? (
        <VStack style={styles.allSizes}>
          {Object.entries(SIZES_BY_GROUP_NAME).map(([groupName, sizes]) => (
            <View key={groupName}>
              <Text variant="label">{groupName}</Text>
              <ChipRow wrap>{sizes.map(renderChip)}</ChipRow>
            </View>
          ))}
          <TextField
            label="Other size"
            keyboard="name"
            placeholder="16/4 glue-lined"
            value={!selectedSize || value === typedText ? value : ''}
            onChangeText={(text) => {
              setTypedText(text);
              onChange(text);
            }}
          />
        </VStack>
      ) : (
        <ChipRow>
          {isUnusualSize ? (
            <Chip label={value} isSelected onPress={() => setIsExpanded(true)} />
          ) : null}
          {usualSizes.map(renderChip)}
        </ChipRow>
      )}
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the space that the button's touch target adds around its text.
  header: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  allSizes: { paddingTop: SPACING.sm },
});
