import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createSearchMatcher } from '@/lib/text/search';
import { Chip, ChipRow } from './Chip';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

const MAX_SUGGESTION_COUNT = 12;

export interface SuggestFieldProps extends TextFieldProps {
  value: string;
  suggestions: readonly string[];
  onChangeText(text: string): void;
}

/** Free text, with the matching `suggestions` one tap away. */
export function SuggestField({ suggestions, ...fieldProps }: SuggestFieldProps): ReactElement {
  const { value, onChangeText } = fieldProps;
  const matchesText = createSearchMatcher(value);
  const matches = uniq(suggestions)
    .filter((suggestion) => suggestion !== value && matchesText(suggestion))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View>
      <TextField keyboard="name" {...fieldProps} />
      {matches.length > 0 ? (
        <ChipRow>
          {matches.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onChangeText(suggestion)} />
          ))}
        </ChipRow>
      ) : null}
    </View>
  );
}
