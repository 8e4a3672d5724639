import { createContext, use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '@/hooks/useTheme';
import { OverlayHost } from '../overlays/OverlayHost';
import { Footer } from './Footer';
import { Header } from './Header';
import type { HeaderProps } from './Header';
import { BottomInsetContext, layoutStyles, TabBarHeightContext } from './layout';

/** True for the detail pane of a `SplitView`, which is not the window's main landmark. */
export const IsDetailPaneContext = createContext(false);

export interface ScreenProps extends HeaderProps {
  /** The main actions. They stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. `ScrollScreen`, `ListScreen` and `FormScreen` build on it. */
export function Screen({ footer, children, ...headerProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const tabBarHeight = use(TabBarHeightContext);
  const tabBarOffset = isKeyboardVisible ? 0 : tabBarHeight;
  const bottomInset = footer ? 0 : insets.bottom + tabBarOffset;
  const landmark = use(IsDetailPaneContext)
    ? ({ role: 'region', 'aria-label': 'Detail' } as const)
    : ({ role: 'main' } as const);

  return (
    <View
      {...landmark}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={layoutStyles.fill}
      >
        <Header {...headerProps} />
        <View style={layoutStyles.fill}>
          <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
          <OverlayHost toastOffset={bottomInset} />
        </View>
        {footer ? <Footer bottomOffset={tabBarOffset}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
