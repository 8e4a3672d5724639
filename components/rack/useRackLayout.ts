import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

/** The height of a name line and a details line at normal text size. */
const TEXT_HEIGHT = 38;
const UNIT_PADDING = 14;
const MAX_SINGLE_LINE_FONT_SCALE = 1.3;

// Window widths at normal text size.
const MIN_WIDTH_FOR_SIDE_COLUMN = 360;
const MIN_WIDTH_FOR_FULL_PANEL = 375;

const SIDE_COLUMN_GAP = 4;

/** The height of the rack frame above the first item and below the last. */
export const FRAME_THICKNESS = 8;

export interface RackLayout {
  /** The height of 1 RU. It grows with the text size, so that the elevation stays to scale. */
  unitHeight: number;
  /** How many lines the name and the details may each take per RU. */
  linesPerUnit: number;
  /** The width kept free for 0 RU gear. It is 0 where that gear goes below the rack instead. */
  sideColumnWidth: number;
  /** The panels are too narrow for a badge beside their text. */
  isCompact: boolean;
}

export function useRackLayout(needsSideColumn: boolean): RackLayout {
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const textScale = Math.max(1, fontScale);
    const linesPerUnit = textScale > MAX_SINGLE_LINE_FONT_SCALE ? 2 : 1;
    const unitHeight = Math.ceil(TEXT_HEIGHT * textScale * linesPerUnit) + UNIT_PADDING;
    const hasSideColumn = needsSideColumn && width / textScale >= MIN_WIDTH_FOR_SIDE_COLUMN;
    const sideColumnWidth = hasSideColumn ? unitHeight + SIDE_COLUMN_GAP : 0;
    const isCompact = (width - sideColumnWidth) / textScale < MIN_WIDTH_FOR_FULL_PANEL;
    return { unitHeight, linesPerUnit, sideColumnWidth, isCompact };
  }, [width, fontScale, needsSideColumn]);
}
