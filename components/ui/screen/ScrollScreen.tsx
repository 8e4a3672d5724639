import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { HostInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles, useContentPadding } from './layout';
import { Screen } from './Screen';
import type { ScreenProps } from './Screen';

/** Keeps the focused field, and its message, clear of the footer that sits on the keyboard. */
const KEYBOARD_CLEARANCE = 128;
/** With larger text, a footer's two buttons wrap onto separate lines. */
const LARGE_TEXT_KEYBOARD_CLEARANCE = 184;

export interface ScrollBodyProps extends Pick<ScreenProps, 'children'> {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** The view to measure against when scrolling to a child. */
  contentRef?: Ref<HostInstance>;
}

/** A scrolling column of cards, for the body of a `Screen` or a `Panel`. */
export function ScrollBody({ scrollRef, contentRef, children }: ScrollBodyProps): ReactElement {
  const padding = useContentPadding();
  const { fontScale } = useWindowDimensions();
  const bottomInset = useSafeAreaInsets().bottom;
  const { height: keyboardTranslateY, progress } = useReanimatedKeyboardAnimation();
  // `Screen` and `Panel` shrink their body by the keyboard's height, and the scroll view insets its
  // content by it too. This negative margin cancels the shrinking, so that the keyboard counts once.
  const underKeyboardStyle = useAnimatedStyle(() => ({
    marginBottom: Math.min(0, keyboardTranslateY.get() + progress.get() * bottomInset),
  }));

  return (
    <Animated.View style={[layoutStyles.fill, underKeyboardStyle]}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={fontScale > 1 ? LARGE_TEXT_KEYBOARD_CLEARANCE : KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[layoutStyles.column, layoutStyles.spaced, padding]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Animated.View>
  );
}

export function ScrollScreen({
  scrollRef,
  contentRef,
  children,
  ...screenProps
}: ScreenProps & ScrollBodyProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollBody scrollRef={scrollRef} contentRef={contentRef}>
        {children}
      </ScrollBody>
    </Screen>
  );
}
