import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCatalog } from '@/hooks/useCatalog';
import { getEndDrawing } from '@/lib/art';
import type { CableEnd } from '@/lib/cables/cable';
import { describeEnd } from '@/lib/cables/wording';
import { CableHalf } from './CableHalf';

/** Of the window's width. At a greater height, the two ends would leave no jacket between them. */
const MAX_HEIGHT_RATIO = 0.11;

interface CableDrawingProps {
  cable: { endA: CableEnd; endB: CableEnd; jacketColour: string | null; collar: string | null };
  /** Sets the size of the connectors. The jacket stretches to fill the width. */
  height?: number;
}

/** A cable from end to end, with its jacket, collar and heatshrink in their colours. */
export function CableDrawing({ cable, height = 34 }: CableDrawingProps): ReactElement {
  const catalog = useCatalog();
  const maxHeight = Math.round(useWindowDimensions().width * MAX_HEIGHT_RATIO);
  const renderHalf = (letter: 'A' | 'B', end: CableEnd): ReactElement => (
    <CableHalf
      accessibleName={`End ${letter}: ${describeEnd(end, catalog)}`}
      drawing={getEndDrawing(end, catalog)}
      isMirrored={letter === 'B'}
      jacketColour={cable.jacketColour}
      collar={cable.collar}
      hasHeatshrink={end.hsEnabled}
      heatshrinkColour={end.hsColour}
    />
  );
  return (
    <View style={[styles.cable, { height, maxHeight }]}>
      {renderHalf('A', cable.endA)}
      {renderHalf('B', cable.endB)}
    </View>
  );
}

const styles = StyleSheet.create({ cable: { flexDirection: 'row', alignSelf: 'stretch' } });
