import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Grid } from '@/components/ui/Grid';
import { MAX_CONTENT_WIDTH } from '@/theme/metrics';

const PHONE_WIDTH = 390;

/** Has `columnCount` columns on a phone, and proportionally more in a wider panel. */
export function TileGrid({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactNode;
}): ReactElement {
  const widthRatio = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) / PHONE_WIDTH;
  return (
    <Grid columnCount={Math.max(columnCount, Math.floor(columnCount * widthRatio))}>
      {children}
    </Grid>
  );
}
