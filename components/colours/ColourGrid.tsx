import type { ReactElement } from 'react';
import { Grid } from '@/components/ui/Grid';
import { OptionTile } from '@/components/ui/OptionTile';
import { findColourWord } from '@/lib/cables/colours';
import { ColourSwatch } from './ColourSwatch';

export interface ColourChoiceProps {
  colours: readonly string[];
  value: string | null;
  /** Offers "None", whose value is null. */
  isOptional?: boolean;
  onChange(colour: string | null): void;
}

export function ColourGrid({
  colours,
  value,
  isOptional,
  onChange,
}: ColourChoiceProps): ReactElement {
  const selectedColour = value ? findColourWord(value) : null;
  return (
    <Grid columnCount={3}>
      {(isOptional ? [null, ...colours] : colours).map((colour) => (
        <OptionTile
          key={colour}
          label={colour ?? 'None'}
          isSelected={colour === selectedColour}
          onPress={() => onChange(colour)}
        >
          <ColourSwatch colour={colour} size={30} />
        </OptionTile>
      ))}
    </Grid>
  );
}
