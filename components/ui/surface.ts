import { createContext, use } from 'react';
import { useColors } from '@/hooks/useTheme';

export const IsOnCardContext = createContext(false);

/** Returns a fill that stands out from what is behind it: card on the page, page on a card. */
export function useSurfaceColor(): string {
  const colors = useColors();
  return use(IsOnCardContext) ? colors.page : colors.card;
}
