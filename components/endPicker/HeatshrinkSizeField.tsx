import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLengthUnit } from '@/hooks/useProject';
import { findHeatshrinkSize, HEATSHRINK_SIZES, listUsualSizes } from '@/lib/cables/heatshrink';
import type { HeatshrinkSize } from '@/lib/cables/heatshrink';
import { getSmallUnit } from '@/lib/units/length';
import { SPACING } from '@/theme/metrics';

const SIZES_BY_RANGE = groupBy(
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
  const selectedSize = findHeatshrinkSize(value);
  const usualSizes = listUsualSizes(selectedSize?.unit ?? getSmallUnit(projectUnit));
  const [isExpanded, setIsExpanded] = useState(false);
  // Text that spells a listed size stays in the field while it is being typed.
  const [typedText, setTypedText] = useState('');
  const showsAllSizes =
    isExpanded || (value !== '' && !usualSizes.some((size) => size === selectedSize));

  function changeSize(size: string): void {
    setIsExpanded(showsAllSizes);
    onChange(size);
  }

  function renderChip(size: HeatshrinkSize): ReactElement {
    return (
      <Chip
        key={size.name}
        label={size.shortName}
        isSelected={size === selectedSize}
        onPress={() => changeSize(size.name)}
      />
    );
  }

  return (
    <View>
      <Text variant="caption" color="quiet">
        {selectedSize ? `Size before shrinking: ${selectedSize.name}` : 'Size before shrinking'}
      </Text>
      {showsAllSizes ? (
        <VStack style={{ paddingTop: SPACING.sm }}>
          {Object.entries(SIZES_BY_RANGE).map(([rangeName, sizes]) => (
            <View key={rangeName}>
              <Text variant="label">{rangeName}</Text>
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
              changeSize(text);
            }}
          />
        </VStack>
      ) : (
        <ChipRow>
          {usualSizes.map(renderChip)}
          <Chip label="More sizes" onPress={() => setIsExpanded(true)} />
        </ChipRow>
      )}
      <FieldMessage error={error} />
    </View>
  );
}
