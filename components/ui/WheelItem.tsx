import { usePickerItemHeight, useScrollContentOffset } from '@quidone/react-native-wheel-picker';
import { memo, useMemo } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Text } from './Text';

const NEIGHBOUR_OPACITY = 0.7;
const NEIGHBOUR_SCALE = 0.85;
/** The fraction of an item's height by which a neighbour moves towards the selection. */
const NEIGHBOUR_INSET = 0.15;

/** One value of a wheel. The library's own item fades its neighbours to 20%, which is illegible. */
export const WheelItem = memo(function WheelItem({
  label,
  index,
}: {
  label?: string;
  index: number;
}) {
  const scrollOffset = useScrollContentOffset();
  const height = usePickerItemHeight();
  const animatedStyle = useMemo(() => {
    const inputRange = [index - 1, index, index + 1].map((itemIndex) => itemIndex * height);
    const interpolateOffset = (outputRange: number[]): Animated.AnimatedInterpolation<number> =>
      scrollOffset.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
    const inset = NEIGHBOUR_INSET * height;
    return {
      height,
      opacity: interpolateOffset([NEIGHBOUR_OPACITY, 1, NEIGHBOUR_OPACITY]),
      transform: [
        { translateY: interpolateOffset([-inset, 0, inset]) },
        { scale: interpolateOffset([NEIGHBOUR_SCALE, 1, NEIGHBOUR_SCALE]) },
      ],
    };
  }, [scrollOffset, height, index]);

  return (
    <Animated.View style={[styles.item, animatedStyle]}>
      <Text variant="title">{label}</Text>
    </Animated.View>
  );
});

const styles = StyleSheet.create({ item: { alignItems: 'center', justifyContent: 'center' } });
