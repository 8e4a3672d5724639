import { noop } from 'es-toolkit';
import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useColors } from '@/hooks/useTheme';
import { IsOnCardContext } from '../surface';
import { useModalDismissal } from './useModalDismissal';
import type { CloseOverlay } from './useModalDismissal';

export type { CloseOverlay };

export interface OverlayProps {
  title: string;
  /** Called once the overlay has gone. Unmount it here. */
  onClosed(): void;
  children(close: CloseOverlay): ReactNode;
}

type DismissGuard = (dismiss: () => void) => void;

const DismissGuardRefContext = createContext<Ref<DismissGuard>>(null);
const SetIsCoveredContext = createContext<(isCovered: boolean) => void>(noop);

/** Lets an overlay's content decide whether a tap on the scrim, or Android's Back, dismisses it. */
export function useDismissGuard(guard: DismissGuard): void {
  useImperativeHandle(use(DismissGuardRefContext), () => guard);
}

/** The modal layer under sheets, panels and dialogs. It is open for as long as it is mounted. */
export function Overlay({ title, onClosed, children }: OverlayProps): ReactElement {
  const colors = useColors();
  const [isCovered, setIsCovered] = useState(false);
  const { close, modalProps } = useModalDismissal(isCovered, onClosed);
  const setIsParentCovered = use(SetIsCoveredContext);
  const dismissGuardRef = useRef<DismissGuard>(null);

  // A passive effect can run after a child's `autoFocus`, and would blur that child.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // An overlay that this one covers is hidden from screen readers.
  useEffect(() => {
    setIsParentCovered(true);
    return () => setIsParentCovered(false);
  }, [setIsParentCovered]);

  function requestDismiss(): void {
    if (dismissGuardRef.current) dismissGuardRef.current(() => close());
    else close();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={requestDismiss}
      {...modalProps}
    >
      {/* It contains the scrim, because on Android it ignores `pointerEvents` and would cover it. */}
      <GestureHandlerRootView>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={requestDismiss}
          style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
        />
        <DismissGuardRefContext value={dismissGuardRef}>
          <SetIsCoveredContext value={setIsCovered}>
            <IsOnCardContext value={false}>{children(close)}</IsOnCardContext>
          </SetIsCoveredContext>
        </DismissGuardRefContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { outlineWidth: 0, outlineStyle: 'solid' } });
