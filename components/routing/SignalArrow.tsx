import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Signal } from '@/lib/routing/signals';
import { RADIUS } from '@/theme/metrics';
import { useSignalColor } from './signalColors';

export const ARROW_HEIGHT = 10;
export const DOT_SIZE = 8;
export const LINE_WIDTH = 2;

interface SignalArrowProps {
  signal: Signal;
  style: StyleProp<ViewStyle>;
}

/** A decorative line in the signal's color, from a dot to an arrowhead. */
export function SignalArrow({ signal, style }: SignalArrowProps): ReactElement {
  const color = useSignalColor(signal);
  return (
    <View aria-hidden style={[styles.arrow, style]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <View style={[styles.line, { backgroundColor: color }]} />
      <Svg width={ARROW_HEIGHT} height={ARROW_HEIGHT} viewBox="0 0 10 10">
        <Path d="M0 0l10 5-10 5z" fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { flexDirection: 'row', alignItems: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
  line: { flex: 1, height: LINE_WIDTH },
});
