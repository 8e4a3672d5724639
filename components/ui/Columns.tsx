import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { HStack } from './Stack';

interface ColumnsProps {
  /** Below this width at normal text size, the children wrap onto separate lines. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Lays its children side by side in equal widths. */
export function Columns({ minColumnWidth = 130, children }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minColumnWidth * fontScale };
  return (
    <HStack align="stretch" wrap>
      {Children.map(children, (child) => (child ? <View style={columnStyle}>{child}</View> : null))}
    </HStack>
  );
}
