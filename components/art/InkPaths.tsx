import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Drawing } from '@/lib/art';

/** The lines of a drawing, for use inside an `Svg`. */
export function InkPaths({ drawing, color }: { drawing: Drawing; color: string }): ReactElement {
  return (
    <>
      {drawing.inkPaths.map(({ layer, data, strokeWidth, dashArray, isFilled }) => (
        <Path
          key={layer}
          d={data}
          fill={isFilled ? color : 'none'}
          stroke={color}
          strokeWidth={strokeWidth}
          strokeDasharray={dashArray}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}
