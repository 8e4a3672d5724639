import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import type { HostInstance } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { layoutStyles, useContentPadding } from './layout';
import { Screen } from './Screen';
import type { ScreenProps } from './Screen';

/** Keeps the focused field, and its message, clear of the footer that sits on the keyboard. */
const KEYBOARD_CLEARANCE = 128;

export interface ScrollBodyProps extends Pick<ScreenProps, 'children'> {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** The view to measure against when scrolling to a child. */
  contentRef?: Ref<HostInstance>;
}

/** A scrolling column of cards, for the body of a `Screen` or a `Panel`. */
export function ScrollBody({ scrollRef, contentRef, children }: ScrollBodyProps): ReactElement {
  const padding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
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
