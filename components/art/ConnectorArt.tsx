// Both components are decorative: the caption beside them carries the accessible name.
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useCatalog } from '@/hooks/useCatalog';
import { useColors } from '@/hooks/useTheme';
import { getConnectorDrawing, getEndDrawing } from '@/lib/art';
import type { ArtView, DrawableEnd, Drawing } from '@/lib/art';
import type { Gender } from '@/lib/catalog/catalog';
import { InkPaths } from './InkPaths';

interface ArtProps {
  view?: ArtView;
  /** Defaults to 96 for a side view and 40 for a face. The art shrinks to fit a narrower parent. */
  width?: number;
}

const DrawingView = memo(function DrawingView({
  drawing,
  width = drawing.width,
}: {
  drawing: Drawing;
  width?: number;
}) {
  const { ink } = useColors();
  return (
    <View
      aria-hidden
      style={{
        width,
        maxWidth: '100%',
        flexShrink: 1,
        height: (width * drawing.height) / drawing.width,
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        <InkPaths drawing={drawing} color={ink} />
      </Svg>
    </View>
  );
});

export function ConnectorArt({
  artKey,
  gender = 'none',
  view,
  width,
}: ArtProps & { artKey: string; gender?: Gender }): ReactElement {
  return <DrawingView drawing={getConnectorDrawing(artKey, gender, view)} width={width} />;
}

export function EndArt({ end, view, width }: ArtProps & { end: DrawableEnd }): ReactElement {
  return <DrawingView drawing={getEndDrawing(end, useCatalog(), view)} width={width} />;
}
