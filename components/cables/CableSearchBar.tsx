import { startTransition, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SearchBar } from '@/components/ui/SearchBar';

/** In a narrower window, "Search" would push the total out of the search bar. */
const FULL_PLACEHOLDER_MIN_WIDTH = 360;

interface CableSearchBarProps {
  initialText: string;
  /** The project's cable count and length, for the placeholder. */
  total: string;
  trailing: ReactNode;
  onSearch(text: string): void;
}

/** Holds the typed text itself, so that a keystroke paints before the list re-renders. */
export function CableSearchBar({
  initialText,
  total,
  trailing,
  onSearch,
}: CableSearchBarProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [text, setText] = useState(initialText);

  function changeText(nextText: string): void {
    setText(nextText);
    startTransition(() => onSearch(nextText));
  }

  return (
    <SearchBar
      query={text}
      placeholder={width / fontScale < FULL_PLACEHOLDER_MIN_WIDTH ? total : `Search ${total}`}
      onChangeQuery={changeText}
      trailing={trailing}
    />
  );
}
